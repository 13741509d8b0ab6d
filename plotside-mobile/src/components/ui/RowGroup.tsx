import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SurfaceCard } from './SurfaceCard';

/** A card of a few rows with dividers between them. `RowList` is for lists of any length. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <SurfaceCard>
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-divider' : ''}>
          {row}
        </View>
      ))}
    </SurfaceCard>
  );
}
