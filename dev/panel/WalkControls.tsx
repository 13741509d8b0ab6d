import {
  computePolygonCentre,
  computeWalkingOrder,
  createPlotIndex,
  type TrialDetail,
} from '@plotside/core';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SimulatedPosition } from '../stand-ins/position/index.ts';
import { Button, ButtonRow } from './controls.tsx';
import { LayoutPicker } from './LayoutPicker.tsx';

const STEP_INTERVAL_MS = 3_000;

/** Moves the position from plot to plot, starting in the first unless it is already in one. */
export function WalkControls({
  trial,
  plots,
  position,
}: TrialDetail & { position: SimulatedPosition }): ReactElement {
  const plotIndex = useMemo(() => createPlotIndex(plots), [plots]);
  const order = useMemo(
    () => computeWalkingOrder(plots, { axis: 'range', isSerpentine: true }),
    [plots],
  );
  const currentPlot = useStore(position, ({ point }) => point && plotIndex.findPlotsAt(point)[0]);
  const [isWalking, setIsWalking] = useState(false);

  const moveToIndex = useCallback(
    (index: number) =>
      position.setState({ point: computePolygonCentre(order.at(index % order.length)!.polygon) }),
    [order, position],
  );
  const moveByPlots = useCallback(
    (offset: number) => {
      const [nearestPlot] = plotIndex.findNearestPlots(position.getState().point!, 1);
      moveToIndex(order.indexOf(nearestPlot!) + offset);
    },
    [moveToIndex, order, plotIndex, position],
  );

  useEffect(() => {
    const { point } = position.getState();
    if (!point || plotIndex.findPlotsAt(point).length === 0) moveToIndex(0);
  }, [moveToIndex, plotIndex, position]);

  useEffect(() => {
    if (!isWalking) return;
    const timer = setInterval(() => moveByPlots(1), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWalking, moveByPlots]);

  return (
    <>
      <LayoutPicker bbox={trial.bbox} plots={order} position={position} />
      <p className="break-words text-ink-secondary">
        {currentPlot ? `Standing in ${currentPlot.label}.` : 'Outside the plots.'} Click to move.
      </p>
      <ButtonRow>
        <Button label="Step back" onClick={() => moveByPlots(-1)} />
        <Button label="Step on" onClick={() => moveByPlots(1)} />
        <Button label={isWalking ? 'Stop' : 'Walk'} onClick={() => setIsWalking(!isWalking)} />
      </ButtonRow>
    </>
  );
}
