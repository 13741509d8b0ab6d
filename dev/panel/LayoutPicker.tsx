import { createLocalProjection, getExteriorRing, type Bbox, type Plot } from '@plotside/core';
import { useMemo, type PointerEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SimulatedPosition } from '../stand-ins/position/index.ts';

const MARGIN_M = 8;

interface LayoutPickerProps {
  bbox: Bbox;
  plots: Plot[];
  position: SimulatedPosition;
}

/** Draws the plots north up, in metres. Clicking or dragging sets the position. */
export function LayoutPicker({ bbox, plots, position }: LayoutPickerProps): ReactElement {
  const point = useStore(position, (state) => state.point);
  const { projectPoint, unprojectPoint } = useMemo(
    () => createLocalProjection([bbox[0], bbox[1]]),
    [bbox],
  );
  const outlines = useMemo(
    () =>
      plots.map((plot) => `M${getExteriorRing(plot.polygon).map(projectPoint).join('L')}`).join(''),
    [plots, projectPoint],
  );
  const [widthM, heightM] = projectPoint([bbox[2], bbox[3]]);

  function handlePointer(event: PointerEvent<SVGSVGElement>): void {
    if (event.buttons !== 1) return;
    const matrix = event.currentTarget.getScreenCTM()!.inverse();
    const { x, y } = matrix.transformPoint({ x: event.clientX, y: event.clientY });
    position.setState({ point: unprojectPoint([x, -y]) });
  }

  return (
    <svg
      role="img"
      aria-label="Plot layout"
      viewBox={`${-MARGIN_M} ${-heightM - MARGIN_M} ${widthM + 2 * MARGIN_M} ${heightM + 2 * MARGIN_M}`}
      className="h-56 w-full cursor-crosshair rounded-input bg-card"
      onPointerDown={handlePointer}
      onPointerMove={handlePointer}
    >
      <g transform="scale(1 -1)">
        <path
          d={outlines}
          vectorEffect="non-scaling-stroke"
          className="fill-divider stroke-outline"
        />
        {point && (
          <path
            d={`M${projectPoint(point)}h0`}
            vectorEffect="non-scaling-stroke"
            strokeLinecap="round"
            strokeWidth={10}
            className="stroke-brand-fill"
          />
        )}
      </g>
    </svg>
  );
}
