import { colors } from '@plotside/core/tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

/** A spinner. It is hidden from screen readers: the text beside it says what is happening. */
export function BusyIndicator({ color = colors.brand.fill }: { color?: string }): ReactElement {
  return <ActivityIndicator aria-hidden color={color} />;
}
