import type { Trait } from '@plotside/core';
import { getStickyTraitPreference } from '../services/map/map-preferences';
import { useOpenTrial } from './useOpenTrial';
import { usePreference } from './usePreference';
import { useRecorder } from './useServices';

interface StickyTrait {
  /** The recorder's last choice in this trial, else the protocol's first. Null if it has none. */
  trait: Trait | null;
  selectTrait(traitId: string): void;
}

export function useStickyTrait(): StickyTrait {
  const { trial, traits } = useOpenTrial();
  const [traitId, selectTrait] = usePreference(
    getStickyTraitPreference(useRecorder().id, trial.id),
  );
  return { trait: traits.find(({ id }) => id === traitId) ?? traits[0] ?? null, selectTrait };
}
