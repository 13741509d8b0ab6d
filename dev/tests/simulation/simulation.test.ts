import { afterAll, beforeAll, expect, test } from 'vitest';
import { runSimulation } from '../../simulation/run-simulation.ts';
import { createOrganisation } from '../../support/api-process.ts';
import { startTemporaryApi } from '../../support/api-temporary.ts';

const DEFAULT_RUN_COUNT = 200;
const API_SEED_INTERVAL = 50;

const firstSeed = Number(process.env.SEED || 1);
const runCount = Number(process.env.RUN_COUNT || (process.env.SEED ? 1 : DEFAULT_RUN_COUNT));
if (!Number.isInteger(firstSeed) || !Number.isInteger(runCount) || runCount < 1) {
  throw new Error(
    `SEED must be an integer and RUN_COUNT a positive one: ${firstSeed}, ${runCount}`,
  );
}
const seeds = Array.from({ length: runCount }, (_item, index) => firstSeed + index);
const isApiSeed = (seed) => seed % API_SEED_INTERVAL === 0;

let apiProcess;
let passedRunCount = 0;
let confirmedSaveCount = 0;

beforeAll(async () => {
  if (seeds.some(isApiSeed)) apiProcess = await startTemporaryApi();
});

afterAll(async () => {
  await apiProcess?.dispose();
  console.log(`Checked ${confirmedSaveCount} confirmed saves in ${passedRunCount} runs.`);
  // Faults that prevented all recording would pass every check.
  if (passedRunCount >= DEFAULT_RUN_COUNT)
    expect(confirmedSaveCount / passedRunCount).toBeGreaterThan(20);
});

test.for(seeds)('seed %i loses nothing', async (seed) => {
  const api = isApiSeed(seed)
    ? { url: apiProcess.url, ...(await createOrganisation(apiProcess.database.url)) }
    : undefined;
  confirmedSaveCount += (await runSimulation(seed, api)).confirmedSaveCount;
  passedRunCount += 1;
});
