import type { LocalPoint, PlotCorner, PositionCheck } from '@plotside/core';
import { useState, type ReactElement } from 'react';
import { positionCheckStrings as strings } from '../../constants/strings/position';
import { useAdapters } from '../../hooks/useAdapters';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { usePositionServices } from '../../hooks/useServices';
import { useTrialPositionService } from '../../hooks/useTrialPosition';
import { navigateBack } from '../../utils/navigation';
import { ScreenLayout } from '../ui/ScreenLayout';
import { CornerMap } from './CornerMap';
import { CornerStep } from './CornerStep';
import { PositionCheckPanel } from './PositionCheckPanel';

function PositionCheckSteps(): ReactElement {
  const { haptics } = useAdapters();
  const { receiver } = usePositionServices();
  const { savePositionCheck } = useTrialPositionService();
  const [check, setCheck] = useState<PositionCheck>({ status: 'awaiting-first' });
  const [corner, setCorner] = useState<PlotCorner | null>(null);
  const isMeasuring = check.status === 'awaiting-first' || check.status === 'awaiting-second';

  function advanceCheck(nextCheck: PositionCheck): void {
    haptics.playHaptic(nextCheck.status === 'disagreed' ? 'warning' : 'success');
    setCheck(nextCheck);
    setCorner(null);
  }

  function finishCheck(offset: LocalPoint | null): void {
    const { device } = receiver.store.getState();
    if (device) savePositionCheck(device.id, offset);
    navigateBack();
  }

  function renderPanel(): ReactElement {
    switch (check.status) {
      case 'matched':
        return (
          <PositionCheckPanel
            title={strings.matchedTitle}
            tone="success"
            message={strings.formatMatched(check.first.offset)}
            action={{ label: strings.done, onPress: () => finishCheck(null) }}
          />
        );
      case 'agreed':
        return (
          <PositionCheckPanel
            title={strings.agreedTitle}
            tone="success"
            message={strings.formatAgreed(check.offset)}
            action={{ label: strings.applyOffset, onPress: () => finishCheck(check.offset) }}
          />
        );
      case 'disagreed':
        return (
          <PositionCheckPanel
            title={strings.disagreedTitle}
            tone="warning"
            message={strings.formatDisagreed(check.disagreementM)}
            action={{
              label: strings.startAgain,
              onPress: () => setCheck({ status: 'awaiting-first' }),
            }}
          />
        );
      default:
        return <CornerStep check={check} corner={corner} onMeasure={advanceCheck} />;
    }
  }

  return (
    <ScreenLayout title={strings.title} onBack={navigateBack} isScrollable={false}>
      <CornerMap
        check={check}
        selectedCorner={corner}
        onSelectCorner={isMeasuring ? setCorner : undefined}
      />
      {renderPanel()}
    </ScreenLayout>
  );
}

/** Starts again if the layout changes, because the measured corners belong to the previous one. */
export function PositionCheckScreen(): ReactElement {
  return <PositionCheckSteps key={useOpenTrial().trial.layoutVersion} />;
}
