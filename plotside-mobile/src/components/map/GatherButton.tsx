import type { Plot } from '@plotside/core';
import type { LucideIcon } from 'lucide-react-native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Sprout from 'lucide-react-native/icons/sprout';
import { memo, useState, type ReactElement } from 'react';
import { commonStrings } from '../../constants/strings/common';
import { mapStrings } from '../../constants/strings/map';
import { useMapFocusService } from '../../hooks/useMapFocus';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useTargetService } from '../../hooks/useTarget';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SheetDialog } from '../ui/SheetDialog';

interface PlotGroup {
  field: 'row' | 'range' | 'treatment';
  icon: LucideIcon;
  formatTitle(plot: Plot): string;
}

/** The treatment is not named, because that would bias scoring. */
const PLOT_GROUPS: PlotGroup[] = [
  { field: 'row', icon: Columns3, formatTitle: ({ row }) => mapStrings.formatWholeRow(row) },
  { field: 'range', icon: Rows3, formatTitle: ({ range }) => mapStrings.formatWholeRange(range) },
  {
    field: 'treatment',
    icon: Sprout,
    formatTitle: ({ label }) => mapStrings.formatSameTreatment(label),
  },
];

function GatherSheet({ onClose }: { onClose(): void }): ReactElement {
  const { plots } = useOpenTrial();
  const { store, gatherPlots } = useTargetService();
  const { showPlots } = useMapFocusService();
  const [plot] = useState(() => store.getState().target?.plots.at(-1));

  function gatherGroup(groupPlots: Plot[]): void {
    gatherPlots(groupPlots);
    showPlots(store.getState().gatheredPlots);
    onClose();
  }

  return (
    <SheetDialog title={mapStrings.gatherTitle} onClose={onClose}>
      <AppText tone="secondary">
        {plot ? mapStrings.gatherHint : mapStrings.gatherNeedsPlot}
      </AppText>
      {plot && (
        <RowGroup>
          {PLOT_GROUPS.filter(({ field }) => plot[field] !== undefined).map(
            ({ field, icon, formatTitle }) => {
              const groupPlots = plots.filter((other) => other[field] === plot[field]);
              return (
                <ListRow
                  key={field}
                  icon={icon}
                  title={formatTitle(plot)}
                  subtitle={commonStrings.formatPlotCount(groupPlots.length)}
                  onPress={() => gatherGroup(groupPlots)}
                />
              );
            },
          )}
        </RowGroup>
      )}
    </SheetDialog>
  );
}

/** Gathers the whole row, range or treatment of the target plot. */
export const GatherButton = memo(function GatherButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton
        variant="text"
        isCompact
        icon={Grid2x2Plus}
        label={mapStrings.gather}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <GatherSheet onClose={() => setIsOpen(false)} />}
    </>
  );
});
