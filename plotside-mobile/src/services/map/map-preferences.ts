import { z } from 'zod';
import type { Unsubscribe } from '../../types/subscription';
import type { Preference, PreferenceService } from '../preference.service';
import type { TargetService } from './target.service';

const stickyTraitSchema = z.string().nullable();
const lastVisitSchema = z.object({ trialId: z.string(), plotId: z.string().optional() }).nullable();

/** The id of the trait that a recorder last chose in a trial. */
export function getStickyTraitPreference(
  recorderId: string,
  trialId: string,
): Preference<string | null> {
  return {
    key: ['sticky-trait', recorderId, trialId],
    schema: stickyTraitSchema,
    defaultValue: null,
  };
}

/** The trial that a recorder last had open, and their last target there. "Continue" returns to it. */
export function getLastVisitPreference(
  recorderId: string,
): Preference<z.output<typeof lastVisitSchema>> {
  return { key: ['last-visit', recorderId], schema: lastVisitSchema, defaultValue: null };
}

/** Stores the trial, and each single plot that becomes the target, as the recorder's last visit. */
export function trackLastVisit(
  preferences: PreferenceService,
  { store }: TargetService,
  { recorderId, trialId }: { recorderId: string; trialId: string },
): Unsubscribe {
  const preference = getLastVisitPreference(recorderId);
  function storeVisit(): void {
    const plots = store.getState().target?.plots;
    const plotId = plots?.length === 1 ? plots[0]?.id : undefined;
    const lastVisit = preferences.getValue(preference);
    const isStored = lastVisit?.trialId === trialId && (!plotId || plotId === lastVisit.plotId);
    if (!isStored) void preferences.setValue(preference, { trialId, plotId });
  }
  storeVisit();
  return store.subscribe(storeVisit);
}
