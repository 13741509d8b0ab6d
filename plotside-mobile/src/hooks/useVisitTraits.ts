import type { Trait } from '@plotside/core';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { ItemChoice } from '../services/scoring/visit-items';
import { useStickyTrait } from './useStickyTrait';

/** The traits among `items`. While the screen has the focus, the first one colours the map. */
export function useVisitTraits(items: readonly ItemChoice[]): Trait[] {
  const { trait: stickyTrait, selectTrait } = useStickyTrait();
  const traits = items.flatMap((item) => (item.kind === 'measurement' ? item.trait : []));
  const firstTraitId = traits[0]?.id;
  const stickyTraitId = stickyTrait?.id;
  useFocusEffect(
    useCallback(() => {
      if (firstTraitId && firstTraitId !== stickyTraitId) selectTrait(firstTraitId);
    }, [firstTraitId, stickyTraitId, selectTrait]),
  );
  return traits;
}
