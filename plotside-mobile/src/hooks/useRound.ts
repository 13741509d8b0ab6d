import { getCalendarDay, type Round, type Trait } from '@plotside/core';
import { getRoundPreference } from '../services/scoring/scoring-preferences';
import { useAdapters } from './useAdapters';
import { useOpenTrial } from './useOpenTrial';
import { usePreference } from './usePreference';

interface TraitRound {
  round: Round;
  /** Also answers today's question about the round. Null counts from the beginning. */
  setStartDay(startDay: string | null): void;
}

export function useRound(trait: Trait | null): TraitRound {
  const { clock } = useAdapters();
  const trialId = useOpenTrial().trial.id;
  const [round, setRound] = usePreference(getRoundPreference(trialId, trait?.id ?? ''));
  return {
    round,
    setStartDay: (startDay) =>
      setRound({ startDay, confirmedDay: getCalendarDay(clock.getTimeMs()) }),
  };
}
