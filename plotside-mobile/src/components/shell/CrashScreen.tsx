import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { errorStrings } from '../../constants/strings/errors';
import { useAppServices } from '../../hooks/useServices';
import { FailureScreen } from './FailureScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { reportError, accessStore } = useAppServices();
  useEffect(() => {
    hideSplashScreen();
    reportError(error);
  }, [error, reportError]);

  /** Locks first, so that a screen which always fails is not the one rendered again. */
  function handleRetry(): void {
    accessStore.getState().organisation?.session.lock();
    void retry();
  }

  return (
    <FailureScreen
      title={errorStrings.crashTitle}
      reason={errorStrings.crashReason}
      onRetry={handleRetry}
    />
  );
}
