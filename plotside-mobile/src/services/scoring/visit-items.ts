import { getRoundStartAt, summarisePlot, type Trait, type VisitItem } from '@plotside/core';
import memoizeOne from 'memoize-one';
import type { OrganisationServices } from '../organisation-services';
import type { OpenTrial } from '../trial.service';
import { getRoundPreference } from './scoring-preferences';

/** The visit items that are not traits. Each kind is also its item's key. */
export const CAPTURE_KINDS = ['photo', 'sample'] as const;

export function getTraitItemKey(trait: Trait): string {
  return `trait/${trait.id}`;
}

/** Resolves `itemKeys` in their order, leaving out traits that the protocol no longer has. */
export async function loadVisitItems(
  { observations, preferences }: Pick<OrganisationServices, 'observations' | 'preferences'>,
  { trial, traits }: Pick<OpenTrial, 'trial' | 'traits'>,
  itemKeys: readonly string[],
): Promise<VisitItem[]> {
  async function loadItem(key: string): Promise<VisitItem[]> {
    const trait = traits.find((candidate) => getTraitItemKey(candidate) === key);
    if (!trait) return CAPTURE_KINDS.filter((kind) => kind === key).map((kind) => ({ key, kind }));
    const subject = { trialId: trial.id, kind: 'measurement', traitId: trait.id } as const;
    const { byPlot } = await observations.loadObservations(subject);
    const roundPreference = getRoundPreference(trial.id, trait.id);
    const getStartAt = memoizeOne(getRoundStartAt);
    const item: VisitItem = {
      key,
      kind: 'measurement',
      trait,
      getObservations: (plotId) => byPlot.get(plotId) ?? [],
      getSummary: (plotId) => {
        const { startDay } = preferences.getValue(roundPreference);
        return summarisePlot(trait, byPlot.get(plotId), getStartAt(startDay));
      },
    };
    return [item];
  }
  return (await Promise.all(itemKeys.map(loadItem))).flat();
}
