import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://plotside.example',
  NODE_ENV: 'production',
} as const;

function resolveRepositoryPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

export const WEB_BUILD_DIRECTORY = resolveRepositoryPath('dev/dist');
export const NATIVE_BUILD_DIRECTORY = resolveRepositoryPath('plotside-mobile/dist');

/** Runs the Expo CLI in `workspace`, without a network, and returns its standard output. */
export async function runExpoCommand(
  workspace: string,
  args: string[],
  environment?: Record<string, string>,
): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: resolveRepositoryPath(workspace),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
  return stdout;
}

/** Builds the dev entry point for a browser, in production mode, into `WEB_BUILD_DIRECTORY`. */
export async function exportWebBuild(): Promise<void> {
  await runExpoCommand('dev', ['export', '--platform', 'web']);
}

/** Builds the Android and iOS JavaScript bundles and source maps into `NATIVE_BUILD_DIRECTORY`. */
export async function exportNativeBundles(): Promise<void> {
  const platformOptions = ['--platform', 'android', '--platform', 'ios'];
  await runExpoCommand('plotside-mobile', [
    'export',
    ...platformOptions,
    '--source-maps',
    '--no-bytecode',
  ]);
}
