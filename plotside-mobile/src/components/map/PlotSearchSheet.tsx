import type { Plot } from '@plotside/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { mapStrings } from '../../constants/strings/map';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { createPlotSearch } from '../../services/map/plot-search';
import { ScannableField } from '../capture/ScannableField';
import { ListRow } from '../ui/ListRow';
import { MessageView } from '../ui/MessageView';
import { RowList } from '../ui/RowList';
import { SheetDialog } from '../ui/SheetDialog';

interface PlotSearchProps {
  initialQuery?: string;
  onSelect(plot: Plot): void;
}

interface PlotSearchSheetProps extends PlotSearchProps {
  title: string;
  onClose(): void;
}

function PlotSearchList({ initialQuery = '', onSelect }: PlotSearchProps): ReactElement {
  const { plots } = useOpenTrial();
  const [query, setQuery] = useState(initialQuery);
  const deferredQuery = useDeferredValue(query);
  const search = useMemo(() => createPlotSearch(plots), [plots]);
  const results = useMemo(() => search.searchPlots(deferredQuery), [search, deferredQuery]);

  function submitCode(code: string): void {
    const plot = search.findScannedPlot(code);
    if (plot) onSelect(plot);
    else setQuery(code);
  }

  return (
    <>
      <View className="px-page pb-3">
        <ScannableField
          autoFocus
          selectTextOnFocus
          enterKeyHint="search"
          label={mapStrings.plotLabel}
          scanLabel={mapStrings.scanStake}
          value={query}
          onChangeText={setQuery}
          onSubmitText={submitCode}
          onScan={submitCode}
        />
      </View>
      <RowList
        items={results}
        getKey={(plot) => plot.id}
        renderRow={(plot) => (
          <ListRow
            title={plot.label}
            subtitle={commonStrings.formatPlotPosition(plot)}
            onPress={() => onSelect(plot)}
          />
        )}
        empty={
          <MessageView
            icon={SearchX}
            title={mapStrings.noMatchTitle}
            reason={mapStrings.formatNoMatchReason(deferredQuery.trim())}
          />
        }
      />
    </>
  );
}

/** Finds a plot of the open trial by its label or its stake's barcode. */
export function PlotSearchSheet({
  title,
  onClose,
  ...searchProps
}: PlotSearchSheetProps): ReactElement {
  return (
    <SheetDialog title={title} onClose={onClose} isScrollable={false}>
      <PlotSearchList {...searchProps} />
    </SheetDialog>
  );
}
