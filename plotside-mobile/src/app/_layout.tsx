import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { FailureScreen } from '../components/shell/FailureScreen';
import { ScreenStack } from '../components/ui/ScreenStack';
import { errorStrings } from '../constants/strings/errors';
import { GROUP_HOME_PATHS, useRouteGroup } from '../hooks/useRouteGroup';
import { useAppServices } from '../hooks/useServices';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

/** Admits exactly one route group, so no link can reach a screen of another access level. */
export default function RootLayout(): ReactElement | null {
  const { accessStore, start } = useAppServices();
  const access = useStore(accessStore);
  const activeGroup = useRouteGroup();
  const isStarting = access.level === 'starting';
  useEffect(() => {
    if (!isStarting) hideSplashScreen();
  }, [isStarting]);

  if (isStarting) return null;
  if (access.level === 'failed') {
    const reason = errorStrings.reasons[access.errorCode];
    return <FailureScreen title={errorStrings.startFailedTitle} reason={reason} onRetry={start} />;
  }
  return (
    <ScreenStack>
      {Object.keys(GROUP_HOME_PATHS).map((group) => (
        <Stack.Protected key={group} guard={group === activeGroup}>
          <Stack.Screen name={`(${group})`} options={{ animation: 'none' }} />
        </Stack.Protected>
      ))}
    </ScreenStack>
  );
}
