import { shadows } from '@plotside/core/tokens';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function SurfaceCard({ className = '', ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={`overflow-hidden rounded-card bg-card ${className}`}
      style={{ boxShadow: shadows.card }}
    />
  );
}
