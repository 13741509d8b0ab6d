import {
  getCalendarDay,
  MAX_TEXT_LENGTH,
  type EntryValue,
  type KeypadKey,
  type TraitItem,
} from '@plotside/core';
import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ENTRY_KIND_ICONS } from '../../constants/entry-icons';
import { captureStrings } from '../../constants/strings/capture';
import { scoringStrings } from '../../constants/strings/scoring';
import { useAdapters } from '../../hooks/useAdapters';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useRunnerState, useScoringOptions, useScoringService } from '../../hooks/useScoring';
import type { RunnerState } from '../../services/scoring/session-runner';
import type { LiveVisitItem } from '../../services/scoring/visit-items';
import { openCapture } from '../../utils/capture-routes';
import { CategoryKeys } from '../capture/CategoryKeys';
import { DateKeys } from '../capture/DateKeys';
import { KeyboardScannerInput } from '../capture/KeyboardScannerInput';
import { NumberPad } from '../capture/NumberPad';
import { ScannableField } from '../capture/ScannableField';
import { ActionButton } from '../ui/ActionButton';

function hasTargetPlot({ session }: RunnerState): boolean {
  return session.step !== null && !session.isTurnPending;
}

/** Empties at once on saving, so text that arrives during the write starts the next value. */
function TextEntry(): ReactElement {
  const { runner, submitText, freezeTarget, unfreezeTarget } = useScoringService();
  const [text, setText] = useState(() => runner.store.getState().session.typedText);

  useEffect(
    () =>
      runner.store.subscribe(({ session }, { session: previous }) => {
        const isCleared = previous.typedText !== '' && session.typedText === '';
        if (isCleared) setText((current) => (current === previous.typedText ? '' : current));
      }),
    [runner],
  );

  function changeText(nextText: string): void {
    runner.dispatchEvent({ type: 'text', text: nextText });
    if (hasTargetPlot(runner.store.getState())) setText(nextText);
  }

  function saveText(savedText: string): void {
    setText('');
    submitText(savedText);
  }

  return (
    <View className="gap-1.5">
      <ScannableField
        autoFocus
        label={captureStrings.value}
        scanLabel={captureStrings.scanValue}
        maxLength={MAX_TEXT_LENGTH}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={text}
        onChangeText={changeText}
        onOpenScanner={freezeTarget}
        onCancelScanner={unfreezeTarget}
        onScan={saveText}
        onSubmitText={saveText}
      />
      <ActionButton label={captureStrings.save} onPress={() => saveText(text)} />
    </View>
  );
}

function CaptureButton({
  kind,
  hasTarget,
}: {
  kind: 'photo' | 'sample';
  hasTarget: boolean;
}): ReactElement {
  const { runner, freezeTarget, unfreezeTarget } = useScoringService();
  const trialId = useOpenTrial().trial.id;
  // Entry capture may have been left without saving.
  useFocusEffect(unfreezeTarget);

  function startCapture(): void {
    const plotId = runner.store.getState().session.step?.plotId;
    if (!plotId) return;
    freezeTarget();
    openCapture(trialId, { kind, plotId });
  }

  return (
    <ActionButton
      icon={ENTRY_KIND_ICONS[kind]}
      label={scoringStrings.panel.capture[kind]}
      disabledReason={!hasTarget && scoringStrings.panel.needsPlot}
      onPress={startCapture}
    />
  );
}

/** No key shows the plot's value as selected, so a save re-renders none of them. */
function TraitKeys({ trait }: Pick<TraitItem, 'trait'>): ReactElement {
  const { clock } = useAdapters();
  const { pressInput, freezeTarget, unfreezeTarget } = useScoringService();
  const selectValue = useCallback(
    (value: EntryValue) => pressInput({ type: 'value', value }),
    [pressInput],
  );
  const pressKey = useCallback((key: KeypadKey) => pressInput({ type: 'key', key }), [pressInput]);
  const submitNumber = useCallback(() => pressInput({ type: 'submit' }), [pressInput]);

  switch (trait.type) {
    case 'numeric':
      return (
        <NumberPad
          submitLabel={captureStrings.save}
          onKeyPress={pressKey}
          onSubmit={submitNumber}
        />
      );
    case 'categorical':
      return <CategoryKeys categories={trait.categories ?? []} onSelect={selectValue} />;
    case 'date':
      return (
        <DateKeys
          today={getCalendarDay(clock.getTimeMs())}
          onOpenCalendar={freezeTarget}
          onCancelCalendar={unfreezeTarget}
          onSelect={selectValue}
        />
      );
    case 'text':
      return <TextEntry />;
  }
}

interface StepInputProps {
  item: LiveVisitItem;
  /** False while a sheet needs the keyboard. */
  isKeyboardEnabled: boolean;
}

/** At a turn or without a target the keys are dimmed, but a tap on them is still answered. */
export const StepInput = memo(function StepInput({
  item,
  isKeyboardEnabled,
}: StepInputProps): ReactElement {
  const { submitText } = useScoringService();
  const [options] = useScoringOptions();
  const hasTarget = useRunnerState(hasTargetPlot);
  const isInstrumentRead =
    item.kind === 'measurement' && item.trait.type === 'numeric' && options.isKeyboardValue;
  return (
    <View aria-disabled={!hasTarget} style={{ opacity: hasTarget ? 1 : 0.4 }}>
      {item.kind === 'measurement' ? (
        <TraitKeys trait={item.trait} />
      ) : (
        <CaptureButton kind={item.kind} hasTarget={hasTarget} />
      )}
      {isInstrumentRead && (
        <KeyboardScannerInput isEnabled={isKeyboardEnabled} onScan={submitText} />
      )}
    </View>
  );
});
