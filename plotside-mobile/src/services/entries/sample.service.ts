import type { Revision } from '@plotside/core';
import { z } from 'zod';
import type { Transaction } from '../../database/database';
import { selectDeviceState, updateDeviceState } from '../../database/device-queries';
import { selectSamplesByCode } from '../../database/revision-queries';
import type { SessionService } from '../device/session.service';
import type { Preference, PreferenceService } from '../preference.service';
import { getEntryQueryKey, type LocalQuery } from '../query-client';
import type { OrganisationContext } from '../service-context';

const COUNTER_DIGIT_COUNT = 4;
const sampleTypeSchema = z.string();

export interface SampleService {
  /** Each call takes a new number, because a code may be on a bag before its entry is saved. */
  generateSampleCode(): Promise<string>;
  /** The type of the signed-in recorder's last new sample, or an empty string. */
  getLastSampleType(): string;
  /** Yields a sample other than `entryId` that has `sampleCode`, or null. */
  getDuplicateQuery(sampleCode: string, entryId: string): LocalQuery<Revision | null>;
  recordSamples(transaction: Transaction, revisions: readonly Revision[]): Promise<void>;
}

function getSampleTypePreference(recorderId: string): Preference<string> {
  return { key: ['sample-type', recorderId], schema: sampleTypeSchema, defaultValue: '' };
}

export function createSampleService(
  context: OrganisationContext,
  { session, preferences }: { session: SessionService; preferences: PreferenceService },
): SampleService {
  const { database, device } = context;
  const formatCode = (counter: number): string =>
    `${device.samplePrefix}-${String(counter).padStart(COUNTER_DIGIT_COUNT, '0')}`;

  return {
    generateSampleCode: () =>
      database.write(async ({ executor }) => {
        let sampleCounter = (await selectDeviceState(executor))!.sampleCounter + 1;
        while ((await selectSamplesByCode(executor, formatCode(sampleCounter))).length > 0) {
          sampleCounter += 1;
        }
        await updateDeviceState(executor, { sampleCounter });
        return formatCode(sampleCounter);
      }),
    getLastSampleType: () => {
      const { recorder } = session.store.getState();
      return recorder ? preferences.getValue(getSampleTypePreference(recorder.id)) : '';
    },
    getDuplicateQuery: (sampleCode, entryId) => ({
      queryKey: getEntryQueryKey(context, 'sample-code', sampleCode, entryId),
      queryFn: async () => {
        const samples = await database.read((executor) =>
          selectSamplesByCode(executor, sampleCode),
        );
        return samples.find((sample) => sample.id !== entryId) ?? null;
      },
    }),
    recordSamples: (transaction, revisions) =>
      preferences.storeWrites(
        transaction,
        revisions.flatMap(({ sample, revision, recorderId }) =>
          sample && revision === 1
            ? [preferences.createWrite(getSampleTypePreference(recorderId), sample.sampleType)]
            : [],
        ),
      ),
  };
}
