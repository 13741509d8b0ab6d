import { getCalendarDay, isRoundQuestionDue, type Trait } from '@plotside/core';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { progressStrings } from '../../constants/strings/progress';
import { useAdapters } from '../../hooks/useAdapters';
import { useRound } from '../../hooks/useRound';
import { useTraitObservations } from '../../hooks/useTraitProgress';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';

const strings = progressStrings.round;

interface RoundGateProps {
  traits: readonly Trait[];
  onAnswer?(isNewRound: boolean): void;
  children?: ReactNode;
}

/** Asks today's question about each of `traits` whose round may be over, then shows `children`. */
export function RoundGate({ traits, onAnswer, children }: RoundGateProps): ReactNode {
  const [trait = null, ...laterTraits] = traits;
  const { clock } = useAdapters();
  const { round, setStartDay } = useRound(trait);
  const byPlot = useTraitObservations(trait).data?.byPlot;
  // `byPlot` keeps its identity, so a save neither repeats the search nor raises the question.
  const isDue = useMemo(
    () => !!byPlot && isRoundQuestionDue(round, byPlot, clock.getTimeMs()),
    [round, byPlot, clock],
  );

  if (!trait) return children;
  if (!isDue) {
    return laterTraits.length === 0 ? (
      children
    ) : (
      <RoundGate traits={laterTraits} onAnswer={onAnswer}>
        {children}
      </RoundGate>
    );
  }

  function answerQuestion(startDay: string | null): void {
    setStartDay(startDay);
    onAnswer?.(startDay !== round.startDay);
  }

  return (
    <View className="gap-2 rounded-input border border-outline p-2">
      <View className="px-1">
        <AppText weight="bold" numberOfLines={2}>
          {strings.formatQuestion(trait.name)}
        </AppText>
        <AppText size="footnote" tone="secondary">
          {strings.questionReason}
        </AppText>
      </View>
      <View className="flex-row gap-2">
        <ActionButton
          variant="secondary"
          isCompact
          className="flex-1"
          label={strings.continueRound}
          onPress={() => answerQuestion(round.startDay)}
        />
        <ActionButton
          variant="secondary"
          isCompact
          className="flex-1"
          label={strings.startRound}
          onPress={() => answerQuestion(getCalendarDay(clock.getTimeMs()))}
        />
      </View>
    </View>
  );
}
