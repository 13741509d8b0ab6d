import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Resolves a path in `CORPUS_DIR`, which is relative to the directory where npm was started. */
export function getCorpusPath(...segments) {
  const { CORPUS_DIR, INIT_CWD = '' } = process.env;
  if (!CORPUS_DIR)
    throw new Error('Set CORPUS_DIR to the directory with trials/, nmea/ and brapi/.');
  return path.resolve(INIT_CWD, CORPUS_DIR, ...segments);
}

export function readCorpusJson(...segments) {
  return JSON.parse(readFileSync(getCorpusPath(...segments), 'utf8'));
}

export function listCorpusLayouts() {
  return readdirSync(getCorpusPath('trials')).filter((name) =>
    existsSync(getCorpusPath('trials', name, 'plots.geojson')),
  );
}
