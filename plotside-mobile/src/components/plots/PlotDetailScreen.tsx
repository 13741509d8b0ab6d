import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/strings/common';
import { entryStrings } from '../../constants/strings/entries';
import { plotStrings } from '../../constants/strings/plots';
import { useEntryChange } from '../../hooks/useEntryChange';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { navigateBack } from '../../utils/navigation';
import { createPlotHeading } from '../../utils/plot-heading';
import { MessageView } from '../ui/MessageView';
import { Notice } from '../ui/Notice';
import { ScreenLayout } from '../ui/ScreenLayout';
import { PlotHistory } from './PlotHistory';

export function PlotDetailScreen({ plotId }: { plotId: string }): ReactElement {
  const { trial, getPlot } = useOpenTrial();
  const { outcome, applyChange } = useEntryChange();
  const plot = getPlot(plotId);
  if (!plot) {
    return (
      <ScreenLayout title={trial.name} onBack={navigateBack}>
        <MessageView
          icon={SearchX}
          title={plotStrings.unknownPlotTitle}
          reason={plotStrings.unknownPlotReason}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      {...createPlotHeading(entryStrings.formatPlotLabel(plot.label))}
      subtitle={commonStrings.formatPlotPosition(plot)}
      onBack={navigateBack}
      isScrollable={false}
      footer={
        outcome &&
        (outcome.status === 'failed' ? (
          <Notice
            tone="danger"
            title={plotStrings.changeFailedTitle}
            message={outcome.reason}
            action={{ label: commonStrings.tryAgain, onPress: outcome.retryChange }}
          />
        ) : (
          <Notice
            tone="success"
            message={outcome.message}
            action={{ label: plotStrings.undo, onPress: outcome.undoChange }}
          />
        ))
      }
    >
      <PlotHistory plot={plot} onChange={applyChange} />
    </ScreenLayout>
  );
}
