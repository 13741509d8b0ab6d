import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Finds Chromium at `CHROMIUM_PATH` or on `PATH`; if there is none, exits with one line. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    console.error(`Cannot find ${candidates.join(' or ')}: install it, or set CHROMIUM_PATH.`);
    process.exit(1);
  }
  // MapLibre needs WebGL, which a machine without a GPU renders in software.
  return { executablePath, args: ['--disable-gpu', '--enable-unsafe-swiftshader'] };
}
