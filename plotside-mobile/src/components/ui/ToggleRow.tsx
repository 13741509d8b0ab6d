import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the switch, because the platform's own is too small for a glove. */
export function ToggleRow({ isChecked, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const trackClasses = isChecked ? 'items-end bg-brand-fill' : 'items-start bg-ink-tertiary';
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View className={`w-12 rounded-full p-1 ${trackClasses}`}>
          <View className="h-5 w-5 rounded-full bg-card" />
        </View>
      }
    />
  );
}
