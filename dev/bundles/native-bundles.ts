import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { exportNativeBundles, NATIVE_BUILD_DIRECTORY } from '../support/expo-export.ts';

export interface NativeBundle {
  platform: string;
  byteCount: number;
  /** The path of each bundled module, from the repository root. */
  sourcePaths: string[];
}

async function readBuildJson<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.join(NATIVE_BUILD_DIRECTORY, relativePath), 'utf8'));
}

export async function buildNativeBundles(): Promise<NativeBundle[]> {
  await exportNativeBundles();
  const { fileMetadata } = await readBuildJson<{
    fileMetadata: Record<string, { bundle: string }>;
  }>('metadata.json');
  return Promise.all(
    Object.entries(fileMetadata).map(async ([platform, { bundle }]) => ({
      platform,
      byteCount: (await stat(path.join(NATIVE_BUILD_DIRECTORY, bundle))).size,
      sourcePaths: (await readBuildJson<{ sources: string[] }>(`${bundle}.map`)).sources,
    })),
  );
}
