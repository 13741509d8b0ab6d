import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { settingsStrings } from '../../constants/strings/settings';
import { useOrganisation } from '../../hooks/useServices';
import { MapDownloadCard } from '../map/MapDownloadCard';
import { SectionLabel } from '../ui/SectionLabel';

/** The map of the trial `trialId` or, without one, of every trial that has imagery. */
export function MapDownloadSection({ trialId }: { trialId?: string }): ReactElement | null {
  const trials = useStore(useOrganisation().trials.store, (state) => state.trials);
  const listedTrials = trials
    .filter((trial) =>
      trialId === undefined ? trial.basemap && !trial.archived : trial.id === trialId,
    )
    .sort((left, right) => left.name.localeCompare(right.name));
  if (listedTrials.length === 0) return null;
  return (
    <>
      <SectionLabel>{settingsStrings.mapSection}</SectionLabel>
      {listedTrials.map((trial) => (
        <MapDownloadCard key={trial.id} trial={trial} />
      ))}
    </>
  );
}
