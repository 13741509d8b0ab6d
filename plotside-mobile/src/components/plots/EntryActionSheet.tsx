import type { Plot, Revision } from '@plotside/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { captureStrings } from '../../constants/strings/capture';
import { entryStrings } from '../../constants/strings/entries';
import { plotStrings } from '../../constants/strings/plots';
import type { EntryChangeHandler } from '../../hooks/useEntryChange';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { openCapture } from '../../utils/capture-routes';
import { PlotSearchSheet } from '../map/PlotSearchSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { SheetDialog } from '../ui/SheetDialog';
import { SurfaceCard } from '../ui/SurfaceCard';
import { EntrySummary } from './EntrySummary';

type Step =
  { name: 'menu' | 'confirm-delete' | 'search' } | { name: 'confirm-move'; destination: Plot };

interface EntryActionSheetProps {
  /** The plot whose history shows `revision`. */
  plot: Plot;
  revision: Revision;
  onChange: EntryChangeHandler;
  onClose(): void;
}

/** Edits, moves or deletes one of the recorder's own entries. */
export function EntryActionSheet({
  plot,
  revision,
  onChange,
  onClose,
}: EntryActionSheetProps): ReactElement {
  const { id: entryId, trialId, kind, plotIds } = revision;
  const { getPlot } = useOpenTrial();
  const [step, setStep] = useState<Step>({ name: 'menu' });
  const summary = (
    <SurfaceCard>
      <EntrySummary revision={revision} maxLineCount={2} />
    </SurfaceCard>
  );

  function editEntry(): void {
    onClose();
    openCapture(trialId, { entryId });
  }

  function deleteEntry(): void {
    onClose();
    onChange({ type: 'delete', entryId }, plotStrings.deleted);
  }

  /** A gathered entry leaves only this plot, so that its other plots lose nothing. */
  function moveEntry(destination: Plot): void {
    const nextPlotIds = new Set(
      plotIds.map((plotId) => (plotId === plot.id ? destination.id : plotId)),
    );
    onClose();
    onChange(
      { type: 'edit', entryId, edit: { plotIds: [...nextPlotIds] } },
      plotStrings.formatMoved(destination.label),
    );
  }

  switch (step.name) {
    case 'menu':
      return (
        <SheetDialog title={entryStrings.formatPlotLabel(plot.label)} onClose={onClose}>
          {summary}
          <RowGroup>
            <ListRow icon={Pencil} title={plotStrings.edit} onPress={editEntry} />
            <ListRow
              icon={ArrowRightLeft}
              title={plotStrings.move}
              onPress={() => setStep({ name: 'search' })}
            />
            <ListRow
              icon={Trash}
              iconTone="danger"
              title={plotStrings.delete}
              onPress={() => setStep({ name: 'confirm-delete' })}
            />
          </RowGroup>
        </SheetDialog>
      );
    case 'confirm-delete':
      return (
        <ConfirmSheet
          title={plotStrings.formatDeleteTitle(kind)}
          message={plotStrings.deleteReason}
          action={{ variant: 'danger', label: plotStrings.delete, onPress: deleteEntry }}
          onClose={onClose}
        >
          {plotIds.length > 1 && (
            <Notice
              tone="warning"
              title={captureStrings.formatGatheredChange(plotIds.length)}
              message={captureStrings.formatLabelList(
                plotIds.flatMap((plotId) => getPlot(plotId) ?? []),
              )}
            />
          )}
          {summary}
        </ConfirmSheet>
      );
    case 'search':
      return (
        <PlotSearchSheet
          title={plotStrings.move}
          onSelect={(destination) => setStep({ name: 'confirm-move', destination })}
          onClose={onClose}
        />
      );
    case 'confirm-move':
      return (
        <ConfirmSheet
          title={plotStrings.formatMoveTitle(step.destination.label)}
          message={plotStrings.formatMoveReason(plot.label, plotIds.length - 1)}
          action={{
            label: plotStrings.confirmMove,
            disabledReason: plotIds.includes(step.destination.id) && plotStrings.alreadyOnPlot,
            onPress: () => moveEntry(step.destination),
          }}
          onClose={() => setStep({ name: 'search' })}
        >
          {summary}
        </ConfirmSheet>
      );
  }
}
