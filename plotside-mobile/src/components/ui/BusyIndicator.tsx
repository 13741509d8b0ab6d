import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

/** A spinner. It is hidden from screen readers: the text beside it says what is happening. */
export function BusyIndicator({ color }: { color?: string }): ReactElement {
  return (
    <View aria-hidden>
      <ActivityIndicator color={color} size={20} />
    </View>
  );
}
