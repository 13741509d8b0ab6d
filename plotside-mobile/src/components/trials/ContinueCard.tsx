import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ENTRY_KIND_ICONS } from '../../constants/entry-icons';
import { entryStrings } from '../../constants/strings/entries';
import { trialStrings } from '../../constants/strings/trials';
import { usePreference } from '../../hooks/usePreference';
import { useOrganisation, useRecorder } from '../../hooks/useServices';
import { getLastVisitPreference } from '../../services/map/map-preferences';
import { openCapture } from '../../utils/capture-routes';
import { formatPlots } from '../../utils/entry-text';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface ContinueRowProps extends ListRowProps {
  trialId: string;
  plotIds: readonly string[];
}

function ContinueRow({ trialId, plotIds, ...rowProps }: ContinueRowProps): ReactElement {
  const { trials } = useOrganisation();
  const trial = useStore(trials.store, (state) => state.trials.find(({ id }) => id === trialId));
  const { data: openTrial } = useQuery(trials.getTrialQuery(trialId));
  const plotsText = openTrial && plotIds.length > 0 && formatPlots(plotIds, openTrial.getPlot);
  return <ListRow {...rowProps} subtitle={[plotsText, trial?.name].filter(Boolean).join(' · ')} />;
}

/** Returns the recorder to each of their drafts, and to their last plot unless its trial is archived. */
export function ContinueCard(): ReactElement | null {
  const organisation = useOrganisation();
  const drafts = useStore(organisation.drafts.store, (state) => state.drafts);
  const [lastVisit] = usePreference(getLastVisitPreference(useRecorder().id));
  const isTrialActive = useStore(organisation.trials.store, ({ trials }) =>
    trials.some(({ id, archived }) => id === lastVisit?.trialId && !archived),
  );
  if (!isTrialActive && drafts.length === 0) return null;
  return (
    <RowGroup>
      {drafts.map(({ entryId, trialId, plotIds, kind }) => (
        <ContinueRow
          key={entryId}
          icon={ENTRY_KIND_ICONS[kind]}
          iconTone="warning"
          title={trialStrings.formatContinueDraft(entryStrings.kinds[kind])}
          trialId={trialId}
          plotIds={plotIds}
          onPress={() => openCapture(trialId, { entryId })}
        />
      ))}
      {lastVisit && isTrialActive && (
        <ContinueRow
          icon={Footprints}
          title={trialStrings.continueVisit}
          trialId={lastVisit.trialId}
          plotIds={lastVisit.plotId ? [lastVisit.plotId] : []}
          onPress={() => router.navigate({ pathname: '/trials/[trialId]', params: lastVisit })}
        />
      )}
    </RowGroup>
  );
}
