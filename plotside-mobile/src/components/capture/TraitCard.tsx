import type { Trait } from '@plotside/core';
import type { ReactElement, ReactNode } from 'react';
import { captureStrings } from '../../constants/strings/capture';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { SurfaceCard } from '../ui/SurfaceCard';

interface TraitCardProps {
  trait: Trait;
  onPress(): void;
  /** Content between the trait's name and its description. */
  children: ReactNode;
}

export function TraitCard({ trait, onPress, children }: TraitCardProps): ReactElement {
  return (
    <SurfaceCard>
      <ListRow
        title={trait.name}
        subtitle={captureStrings.describeTrait(trait)}
        trailing={
          <AppText weight="medium" tone="brand">
            {captureStrings.changeTrait}
          </AppText>
        }
        onPress={onPress}
      />
      {children}
      {trait.description ? (
        <AppText tone="secondary" className="px-card pb-3">
          {trait.description}
        </AppText>
      ) : null}
    </SurfaceCard>
  );
}
