import { createHeatScale, type HeatScale, type Plot, type Trait } from '@plotside/core';
import { useMemo } from 'react';
import type { PlotFill } from '../services/map/plot-fills';
import { STATUS_FILLS } from '../services/map/status-fills';
import { getHeatMapPreference } from '../services/scoring/scoring-preferences';
import { formatHeatValue } from '../utils/heat-text';
import { abbreviateLabel } from '../utils/label-text';
import { useOpenTrial } from './useOpenTrial';
import { usePreference } from './usePreference';
import { useRecorder } from './useServices';
import { useStickyTrait } from './useStickyTrait';
import { useTraitProgress } from './useTraitProgress';

const MAX_MARK_LENGTH = 8;

export interface HeatMap {
  trait: Trait;
  scale: HeatScale;
  getPlotFill(plot: Plot): PlotFill | null;
}

export function useHeatMapSwitch(): [boolean, (isShown: boolean) => void] {
  return usePreference(getHeatMapPreference(useRecorder().id, useOpenTrial().trial.id));
}

/** The sticky trait's values in its round. Null while the heat map is switched off. */
export function useHeatMap(): HeatMap | null {
  const { plots } = useOpenTrial();
  const [isShown] = useHeatMapSwitch();
  const stickyTrait = useStickyTrait().trait;
  const trait = isShown ? stickyTrait : null;
  const getSummary = useTraitProgress(trait)?.getSummary;

  return useMemo(() => {
    if (!trait || !getSummary) return null;
    const scale = createHeatScale(
      trait,
      plots.flatMap(({ id }) => getSummary(id).value ?? []),
    );
    const getPlotFill = ({ id }: Plot): PlotFill | null => {
      const { status, value } = getSummary(id);
      if (value === null) return STATUS_FILLS[status];
      const mark = abbreviateLabel(formatHeatValue(trait, value), MAX_MARK_LENGTH);
      return { color: scale.getColor(value), opacity: 1, mark };
    };
    return { trait, scale, getPlotFill };
  }, [trait, getSummary, plots]);
}
