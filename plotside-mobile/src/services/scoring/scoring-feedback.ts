import { findVisitItem, isOutOfRange, type Plot, type VisitItem } from '@plotside/core';
import type { HapticKind } from '../../adapters/haptics';
import { scoringStrings } from '../../constants/strings/scoring';
import type { AppliedTransition } from './session-runner';

const { spoken } = scoringStrings;

function isFlagged({ write }: AppliedTransition): boolean {
  if (!write || write.kind === 'delete') return false;
  return isOutOfRange(write.trait, write.reading.value ?? undefined);
}

export function chooseHaptic(transition: AppliedTransition): HapticKind | null {
  const { previous, session, event, write, refusal } = transition;
  if (refusal) return 'error';
  if (write && event?.type !== 'undo') return isFlagged(transition) ? 'warning' : 'success';
  const hasChanged =
    session.step?.plotId !== previous.step?.plotId || session.typedText !== previous.typedText;
  return event && event.type !== 'text' && hasChanged ? 'selection' : null;
}

function describeWrite(transition: AppliedTransition): string | null {
  const { event, write } = transition;
  if (!write) return null;
  if (event?.type === 'undo' || write.kind === 'delete') return spoken.undone;
  const { value, missingReason } = write.reading;
  return isFlagged(transition)
    ? spoken.formatFlagged(String(value))
    : String(value ?? missingReason);
}

/** What was saved, then whatever changed about the next step. Empty if there is nothing to say. */
export function composeReadBack(
  transition: AppliedTransition,
  items: readonly VisitItem[],
  getPlot: (plotId: string) => Plot | undefined,
): string {
  const { previous, session } = transition;
  const { step } = session;
  const phrases = [describeWrite(transition)];
  const newPlot = step && step.plotId !== previous.step?.plotId && getPlot(step.plotId);
  if (newPlot) {
    phrases.push((session.isTurnPending ? spoken.formatTurn : spoken.formatPlot)(newPlot.label));
  }
  const item = findVisitItem(items, step);
  if (item && items.length > 1 && item.key !== previous.step?.itemKey) {
    phrases.push(scoringStrings.getItemName(item));
  }
  if (!step && previous.step && session.source === 'order') phrases.push(spoken.finished);
  return phrases.filter((phrase) => phrase !== null).join('. ');
}
