import Layers from 'lucide-react-native/icons/layers';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { commonStrings } from '../../constants/strings/common';
import { entryStrings } from '../../constants/strings/entries';
import type { EntryFormStatus } from '../../hooks/useEntryForm';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import type { CaptureSubject } from '../../services/capture/capture-session';
import { formatPlots } from '../../utils/entry-text';
import { navigateBack } from '../../utils/navigation';
import { createPlotHeading } from '../../utils/plot-heading';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { ScreenLayout } from '../ui/ScreenLayout';

interface CaptureLayoutProps {
  session: CaptureSubject;
  status: EntryFormStatus;
  /** The header's action. */
  trailing?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of every entry form: its plots, a failed save, and the question before leaving. */
export function CaptureLayout({
  session: { kind, plotIds, original },
  status: { failureReason, discardPrompt },
  trailing,
  footer,
  children,
}: CaptureLayoutProps): ReactElement {
  const { getPlot } = useOpenTrial();
  const plots = useMemo(
    () => plotIds.flatMap((plotId) => getPlot(plotId) ?? []),
    [getPlot, plotIds],
  );
  const action = original ? captureStrings.formatEditTitle(kind) : entryStrings.kinds[kind];
  const position = plots.length === 1 && commonStrings.formatPlotPosition(plots[0]!);
  return (
    <View role="form" aria-label={action} className="flex-1">
      <ScreenLayout
        {...createPlotHeading(formatPlots(plotIds, getPlot))}
        subtitle={[(original || !position) && action, position].filter(Boolean).join(' · ')}
        onBack={navigateBack}
        trailing={trailing}
        footer={
          <>
            {failureReason !== null && (
              <Notice
                tone="danger"
                title={captureStrings.saveFailedTitle}
                message={failureReason}
              />
            )}
            {footer}
          </>
        }
      >
        {plots.length > 1 && (
          <Notice
            tone="brand"
            icon={Layers}
            title={
              original
                ? captureStrings.formatGatheredChange(plots.length)
                : captureStrings.formatGatheredEntry(kind, plots.length)
            }
            message={captureStrings.formatLabelList(plots)}
          />
        )}
        {children}
        {discardPrompt && (
          <ConfirmSheet
            title={
              original
                ? captureStrings.discardChangesTitle
                : captureStrings.formatDiscardTitle(kind)
            }
            message={original ? captureStrings.discardChangesReason : captureStrings.discardReason}
            action={{
              variant: 'danger',
              label: captureStrings.discard,
              onPress: discardPrompt.confirmDiscard,
            }}
            cancelLabel={captureStrings.keepEditing}
            onClose={discardPrompt.cancelDiscard}
          />
        )}
      </ScreenLayout>
    </View>
  );
}
