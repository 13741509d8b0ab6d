import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function resolveRepositoryPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

export const WEB_BUILD_DIRECTORY = resolveRepositoryPath('dev/dist');
export const NATIVE_BUILD_DIRECTORY = resolveRepositoryPath('plotside-mobile/dist');

async function runExpoExport(workspace: string, options: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', ...options], {
    cwd: resolveRepositoryPath(workspace),
    env: {
      EXPO_PUBLIC_API_URL: 'https://plotside.example',
      ...process.env,
      ...EXPO_ENVIRONMENT,
      NODE_ENV: 'production',
    },
  });
}

/** Builds the dev entry point for a browser, in production mode, into `WEB_BUILD_DIRECTORY`. */
export function exportWebBuild(): Promise<void> {
  return runExpoExport('dev', ['--platform', 'web']);
}

/** Builds the Android and iOS JavaScript bundles and source maps into `NATIVE_BUILD_DIRECTORY`. */
export function exportNativeBundles(): Promise<void> {
  const platformOptions = ['--platform', 'android', '--platform', 'ios'];
  return runExpoExport('plotside-mobile', [...platformOptions, '--source-maps', '--no-bytecode']);
}
