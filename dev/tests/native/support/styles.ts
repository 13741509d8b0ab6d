import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

/** Compiles the app's classes for the current platform, as NativeWind does under Metro. */
export function compileStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' },
  );
  return cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
}
