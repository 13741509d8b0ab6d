import {
  getRoundStartAt,
  summarisePlot,
  type CaptureItem,
  type PlotSummary,
  type Trait,
  type TraitItem,
} from '@plotside/core';
import memoizeOne from 'memoize-one';
import type { LiveObservations } from '../entries/observation.service';
import type { OrganisationServices } from '../organisation-services';
import type { OpenTrial } from '../trial.service';
import { getRoundPreference, type ScoringOptions } from './scoring-preferences';

/** A visit item before its values are loaded. */
export type ItemChoice =
  Pick<TraitItem, 'key' | 'kind' | 'trait'> | Pick<CaptureItem, 'key' | 'kind'>;

interface LiveTraitItem extends TraitItem {
  /** What the plot displayed before the current round began. */
  getEarlierSummary(plotId: string): PlotSummary;
}

export type LiveVisitItem = (LiveTraitItem | CaptureItem) & { live: LiveObservations };

export function getTraitItemKey(trait: Trait): string {
  return `trait/${trait.id}`;
}

export function listItemChoices(traits: readonly Trait[]): ItemChoice[] {
  return [
    ...traits.map((trait): ItemChoice => ({
      key: getTraitItemKey(trait),
      kind: 'measurement',
      trait,
    })),
    { key: 'photo', kind: 'photo' },
    { key: 'sample', kind: 'sample' },
  ];
}

/** Keeps the order of `itemKeys`, and leaves out traits that the protocol no longer has. */
export function resolveItemChoices(
  traits: readonly Trait[],
  itemKeys: readonly string[],
): ItemChoice[] {
  const choices = listItemChoices(traits);
  return itemKeys.flatMap((itemKey) => choices.filter(({ key }) => key === itemKey));
}

/** Whether a hardware keyboard's input is the item's value. Otherwise it is a stake's label. */
export function isKeyboardItem(item: ItemChoice, { isKeyboardValue }: ScoringOptions): boolean {
  const type = item.kind === 'measurement' && item.trait.type;
  return type === 'text' || (type === 'numeric' && isKeyboardValue);
}

export function loadVisitItems(
  { observations, preferences }: Pick<OrganisationServices, 'observations' | 'preferences'>,
  { trial: { id: trialId }, traits }: OpenTrial,
  itemKeys: readonly string[],
): Promise<LiveVisitItem[]> {
  async function loadItem(choice: ItemChoice): Promise<LiveVisitItem> {
    const live = await observations.loadObservations(
      choice.kind === 'measurement'
        ? { trialId, kind: choice.kind, traitId: choice.trait.id }
        : { trialId, kind: choice.kind },
    );
    const getObservations: TraitItem['getObservations'] = (plotId) => live.byPlot.get(plotId) ?? [];
    if (choice.kind !== 'measurement') return { ...choice, live, getObservations };
    const { trait } = choice;
    const roundPreference = getRoundPreference(trialId, trait.id);
    const convertStartDay = memoizeOne(getRoundStartAt);
    const getStartAt = (): string =>
      convertStartDay(preferences.getValue(roundPreference).startDay);
    return {
      ...choice,
      live,
      getObservations,
      getSummary: (plotId) => summarisePlot(trait, getObservations(plotId), getStartAt()),
      getEarlierSummary: (plotId) => {
        const earlier = getObservations(plotId).filter(
          ({ recordedAt }) => recordedAt < getStartAt(),
        );
        return summarisePlot(trait, earlier, getRoundStartAt(null));
      },
    };
  }
  return Promise.all(resolveItemChoices(traits, itemKeys).map(loadItem));
}
