import type { ReactElement } from 'react';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useStickyTrait } from '../../hooks/useStickyTrait';
import { TraitPickerSheet } from '../capture/TraitPickerSheet';

/** Changes the recorder's current trait. */
export function StickyTraitSheet({ onClose }: { onClose(): void }): ReactElement {
  const { traits } = useOpenTrial();
  const { trait, selectTrait } = useStickyTrait();
  return (
    <TraitPickerSheet
      traits={traits}
      selectedTraitId={trait?.id}
      onSelect={({ id }) => {
        selectTrait(id);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
