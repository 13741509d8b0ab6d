import { useState } from 'react';
import { errorStrings } from '../constants/strings/errors';
import type { EntryChange } from '../services/entries/revision-builder';
import { getServiceErrorCode } from '../services/service-error';
import { useAdapters } from './useAdapters';
import { useAppServices, useOrganisation } from './useServices';

type ChangeOutcome =
  | { status: 'applied'; message: string; undoChange(): void }
  | { status: 'failed'; reason: string; retryChange(): void };

/** `message` confirms the change to the recorder. */
export type EntryChangeHandler = (change: EntryChange, message: string) => void;

/** Applies changes to stored entries, and offers to undo or to retry the last one. */
export function useEntryChange(): {
  outcome: ChangeOutcome | null;
  applyChange: EntryChangeHandler;
} {
  const { haptics } = useAdapters();
  const { reportError } = useAppServices();
  const { entries } = useOrganisation();
  const [outcome, setOutcome] = useState<ChangeOutcome | null>(null);

  async function runWrite(write: () => Promise<ChangeOutcome | null>): Promise<void> {
    try {
      setOutcome(await write());
      haptics.playHaptic('success');
    } catch (error) {
      const reason = errorStrings.reasons[getServiceErrorCode(error)];
      setOutcome({ status: 'failed', reason, retryChange: () => runWrite(write) });
      haptics.playHaptic('error');
      reportError(error);
    }
  }

  const applyChange: EntryChangeHandler = (change, message) =>
    runWrite(async () => {
      const savedChanges = await entries.applyChanges([change]);
      return {
        status: 'applied',
        message,
        undoChange: () => runWrite(() => entries.undoChanges(savedChanges).then(() => null)),
      };
    });

  return { outcome, applyChange };
}
