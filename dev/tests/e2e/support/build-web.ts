import { exportWebBuild } from '../../../support/expo-export.ts';

/** Global set-up. `REUSE_WEB_BUILD=1` keeps the last build, for a run in which only tests changed. */
export default async function buildWeb() {
  if (!process.env.REUSE_WEB_BUILD) await exportWebBuild();
}
