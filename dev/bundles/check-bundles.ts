import assert from 'node:assert/strict';
import { buildNativeBundles } from './native-bundles.ts';

for (const { platform, byteCount, sourcePaths } of await buildNativeBundles()) {
  assert.ok(
    sourcePaths.includes('/plotside-mobile/index.ts'),
    `The ${platform} source map does not list /plotside-mobile/index.ts`,
  );
  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'));
  assert.deepEqual(devPaths, [], `The ${platform} bundle holds ${devPaths.join(', ')}`);
  console.log(`${platform}: ${byteCount} bytes, ${sourcePaths.length} modules, none from dev/`);
}
