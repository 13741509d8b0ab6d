import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';

function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map(([initial]) => initial);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function InitialsCircle({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-brand-tint">
      <AppText weight="bold" tone="brand" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
