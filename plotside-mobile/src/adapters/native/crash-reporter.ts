import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../crash-reporter';

/** Reports to Crashlytics. A build without the Google services files has no Firebase app. */
export function createNativeCrashReporter(): CrashReporter {
  // This call installs Crashlytics' global handler, which `interceptUncaughtErrors` then wraps.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return {
    setDeviceId: (deviceId) => {
      if (crashlytics) void setUserId(crashlytics, deviceId);
    },
    recordError: (error) => {
      if (crashlytics) recordError(crashlytics, error);
    },
    interceptUncaughtErrors: (redactError) => {
      const nextHandler = ErrorUtils.getGlobalHandler();
      // A development build sends no reports, and its error screen needs the message.
      ErrorUtils.setGlobalHandler((error, isFatal) =>
        nextHandler(__DEV__ ? error : redactError(error), isFatal),
      );
      return () => ErrorUtils.setGlobalHandler(nextHandler);
    },
  };
}
