import {
  createLocalProjection,
  getBboxCentre,
  groupItems,
  type Bbox,
  type LonLat,
  type Polygon,
} from '@plotside/core';
import { colors } from '@plotside/core/tokens';
import { render } from 'preact-render-to-string';
import { PLOT_COLORS } from '../assets/component-styles.ts';
import { SVG_NAMESPACE } from '../ui/icons.tsx';

export interface PlotShape {
  polygon: Polygon;
  isRecorded: boolean;
}

/** The picture's longer side. Coordinates are integers, so that the paths are short. */
const GRID_SIZE = 8_000;
/** With more plots than this, their outlines would cover their fills. */
const MAX_OUTLINED_PLOT_COUNT = 1_500;
/** The time that a browser takes to fill a path grows faster than the path's length. */
const PLOTS_PER_PATH = 250;

/** Draws the plots as an SVG document, with north at the top. */
export function renderLayoutPicture(bbox: Bbox, shapes: PlotShape[]): string {
  const { projectPoint } = createLocalProjection(getBboxCentre(bbox));
  const [halfWidthM, halfHeightM] = projectPoint([bbox[2], bbox[3]]);
  const scale = GRID_SIZE / (2 * Math.max(halfWidthM, halfHeightM));

  function formatRing(ring: LonLat[]): string {
    let commands = '';
    let previousX = 0;
    let previousY = 0;
    for (const point of ring.slice(0, -1)) {
      const [eastM, northM] = projectPoint(point);
      const x = Math.round((halfWidthM + eastM) * scale);
      const y = Math.round((halfHeightM - northM) * scale);
      commands += `${commands ? 'l' : 'M'}${x - previousX} ${y - previousY}`;
      previousX = x;
      previousY = y;
    }
    return `${commands}z`;
  }

  const shapesByColor = groupItems(shapes, ({ isRecorded }) =>
    isRecorded ? PLOT_COLORS.recorded : PLOT_COLORS.unrecorded,
  );
  const paths = [...shapesByColor].flatMap(([fill, group]) =>
    Array.from(
      groupItems(group, (_shape, index) => Math.floor(index / PLOTS_PER_PATH)).values(),
      (chunk) => (
        <path
          fill={fill}
          vector-effect="non-scaling-stroke"
          d={chunk.map(({ polygon }) => polygon.coordinates.map(formatRing).join('')).join('')}
        />
      ),
    ),
  );
  return render(
    <svg
      xmlns={SVG_NAMESPACE}
      viewBox={`0 0 ${Math.ceil(2 * halfWidthM * scale)} ${Math.ceil(2 * halfHeightM * scale)}`}
      stroke={shapes.length > MAX_OUTLINED_PLOT_COUNT ? 'none' : colors.input}
      stroke-width="0.5"
      fill-rule="evenodd"
    >
      {paths}
    </svg>,
  );
}
