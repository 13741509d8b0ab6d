import { colors } from '@plotside/core/tokens';
import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

/** A host per screen gives sheets their layout's contexts, and hides them with their screen. */
function renderScreen({ children }: { children: ReactElement }): ReactElement {
  return <Portal.Host>{children}</Portal.Host>;
}

/** The navigator of every layout. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenLayout={renderScreen}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.page },
      }}
    >
      {children}
    </Stack>
  );
}
