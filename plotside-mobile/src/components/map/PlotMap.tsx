import { findTouchedPlot, type LonLat, type Plot } from '@plotside/core';
import { memo, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useAdapters } from '../../hooks/useAdapters';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useOrganisation } from '../../hooks/useServices';
import { useTrialPosition } from '../../hooks/useTrialPosition';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { createCameraController, type MapFocus } from '../../services/map/camera-controller';
import type { MapPosition } from '../../services/map/map-features';
import { createMapScene, createMapStyle, type SceneContent } from '../../services/map/map-scene';
import { createTileCredentials } from '../../services/map/offline-map.service';

/** A new identity of an array, object or `getPlotFill` redraws that part, so memoise them. */
export interface PlotMapProps extends Omit<SceneContent, 'window' | 'position'> {
  /** Without one, the map starts on the whole trial. */
  focus?: MapFocus | null;
  /** Heights that controls cover at the top and bottom of the map. */
  insetTop?: number;
  insetBottom?: number;
  /** `plot` is null on bare ground. */
  onTap?(plot: Plot | null, point: LonLat): void;
  onLongPress?(plot: Plot): void;
  onDrag?(): void;
}

interface MapSize {
  width: number;
  height: number;
}

function useMapPosition(): MapPosition | null {
  const fix = useTrialPosition((state) => state.fix);
  return useMemo(
    () => fix && { point: [fix.lon, fix.lat], accuracyM: fix.accuracyM, isStale: fix.isStale },
    [fix],
  );
}

const SceneView = memo(function SceneView(props: PlotMapProps & MapSize): ReactElement | null {
  const { width, height, insetTop = 0, insetBottom = 0, focus = null } = props;
  const { MapView, clock, http } = useAdapters();
  const { device, session } = useOrganisation();
  const { trial, plots, getPlotIndex } = useOpenTrial();
  const isMotionReduced = useReducedMotion();
  const position = useMapPosition();
  const plotIndex = getPlotIndex();
  const basemapVersion = trial.basemap?.version;

  const mapStyle = useMemo(() => createMapStyle(http.getUri(), trial), [http, trial]);
  const tileCredentials = useMemo(
    () => createTileCredentials(http.getUri(), device.token),
    [http, device],
  );
  const scene = useMemo(
    () => createMapScene(plotIndex, basemapVersion !== undefined),
    [plotIndex, basemapVersion],
  );
  const camera = useMemo(
    () => createCameraController({ plots, plotIndex, clock, isMotionReduced }),
    [plots, plotIndex, clock, isMotionReduced],
  );
  useLayoutEffect(() => camera.setFocus(focus), [camera, focus]);
  useLayoutEffect(
    () => camera.setFrame({ width, height, insetTop, insetBottom }),
    [camera, width, height, insetTop, insetBottom],
  );

  const view = useStore(camera.store);
  if (!view) return null;
  const findPlot = (point: LonLat): Plot | null =>
    findTouchedPlot(plotIndex, point, view.window.camera.zoom);

  return (
    <MapView
      key={basemapVersion}
      mapStyle={mapStyle}
      tileCredentials={tileCredentials}
      sources={scene.computeSources({ ...props, window: view.window, position })}
      cameraMove={view.cameraMove}
      onTap={(point) => props.onTap?.(findPlot(point), point)}
      onLongPress={(point) => {
        const plot = findPlot(point);
        if (plot) props.onLongPress?.(plot);
      }}
      onTouchChange={(isTouched) => {
        session.recordActivity();
        camera.handleTouchChange(isTouched);
      }}
      onDrag={() => {
        camera.handleDrag();
        props.onDrag?.();
      }}
      onCameraChange={camera.handleCameraChange}
    />
  );
});

/**
 * The open trial's plots and the user's position. It fills its parent, and draws each change one
 * frame after the rest of the screen.
 */
export function PlotMap(props: PlotMapProps): ReactElement {
  const paintedProps = useValueAfterPaint(props);
  const [size, setSize] = useState<MapSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers may have no size.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="plot-map" className="flex-1 bg-outline" onLayout={handleLayout}>
      {paintedProps && size && <SceneView {...paintedProps} {...size} />}
    </View>
  );
}
