import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateBasemap } from './basemap.ts';
import type { LayoutOptions } from './layout-generator.ts';

/** Returns the MBTiles file of `layout`, generating it if `cacheDirectory` does not hold it. */
export async function loadBasemap(
  cacheDirectory: string,
  layout: LayoutOptions,
  maxZoom: number,
): Promise<Buffer> {
  const key = createHash('sha256')
    .update(JSON.stringify([layout, maxZoom]))
    .digest('hex');
  const filePath = path.join(cacheDirectory, `${key}.mbtiles`);
  if (!existsSync(filePath)) {
    // The rename is atomic, so concurrent processes can share the cache.
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await mkdir(cacheDirectory, { recursive: true });
    await writeFile(temporaryPath, generateBasemap(layout, maxZoom));
    await rename(temporaryPath, filePath);
  }
  return readFile(filePath);
}
