import type { Plot } from '@plotside/core';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { mapStrings } from '../../constants/strings/map';
import { useAdapters } from '../../hooks/useAdapters';
import { useMapFocusService } from '../../hooks/useMapFocus';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { createPlotSearch } from '../../services/map/plot-search';
import { KeyboardScannerInput } from '../capture/KeyboardScannerInput';
import { RoundButton } from '../ui/RoundButton';
import { PlotSearchSheet } from './PlotSearchSheet';

/** The search button, and the input through which a keyboard scanner selects a plot without it. */
export function PlotFinder({
  isScannerEnabled = true,
}: {
  isScannerEnabled?: boolean;
}): ReactElement {
  const { haptics } = useAdapters();
  const { plots } = useOpenTrial();
  const { showPlot } = useMapFocusService();
  const [initialQuery, setInitialQuery] = useState<string | null>(null);

  function selectPlot(plot: Plot): void {
    haptics.playHaptic('selection');
    setInitialQuery(null);
    showPlot(plot);
  }

  function handleScan(code: string): void {
    const plot = createPlotSearch(plots).findScannedPlot(code);
    if (plot) return selectPlot(plot);
    haptics.playHaptic('error');
    setInitialQuery(code);
  }

  return (
    <>
      <RoundButton icon={Search} label={mapStrings.findPlot} onPress={() => setInitialQuery('')} />
      <KeyboardScannerInput
        onScan={handleScan}
        isEnabled={isScannerEnabled && initialQuery === null}
      />
      {initialQuery !== null && (
        <PlotSearchSheet
          title={mapStrings.findPlot}
          initialQuery={initialQuery}
          onSelect={selectPlot}
          onClose={() => setInitialQuery(null)}
        />
      )}
    </>
  );
}
