import {
  computeFitCamera,
  computeFollowCamera,
  computeRevealCamera,
  createScreenProjection,
  type CameraContext,
  type LonLat,
  type MapCamera,
  type MapFrame,
  type Plot,
  type PlotIndex,
} from '@plotside/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../adapters/clock';
import type { CameraMove } from '../../adapters/map-view';
import type { Unsubscribe } from '../../types/subscription';
import { updateMapWindow, type MapWindow } from './map-window';

const MOVE_DURATION_MS = 250;
const MIN_MOVE_PX = 2;
/** Android reports a tap 300 ms after the finger lifts, at the coordinate then under that pixel. */
const TOUCH_RELEASE_DELAY_MS = 400;

export type MapFocus =
  | { kind: 'fit'; plots: readonly Plot[] }
  | { kind: 'reveal'; plot: Plot }
  | { kind: 'follow'; point: LonLat };

export interface CameraView {
  cameraMove: CameraMove;
  window: MapWindow;
}

export interface CameraController {
  /** Holds null until the map view has a size. */
  store: StoreApi<CameraView | null>;
  setFrame(frame: MapFrame): void;
  /** Moves the camera to `focus`, once no finger is on the map. Null leaves it where it is. */
  setFocus(focus: MapFocus | null): void;
  handleTouchChange(isTouched: boolean): void;
  handleDrag(): void;
  handleCameraChange(camera: MapCamera): void;
}

interface CameraControllerOptions {
  /** The plots that are shown when there is no focus to begin with. */
  plots: readonly Plot[];
  plotIndex: PlotIndex;
  clock: Pick<Clock, 'startTimer'>;
  isMotionReduced: boolean;
}

function computeFocusCamera(context: CameraContext, focus: MapFocus): MapCamera | null {
  switch (focus.kind) {
    case 'fit':
      return computeFitCamera(context, focus.plots);
    case 'reveal':
      return computeRevealCamera(context, focus.plot);
    case 'follow':
      return computeFollowCamera(context, focus.point);
  }
}

export function createCameraController(options: CameraControllerOptions): CameraController {
  const { plots, plotIndex, clock, isMotionReduced } = options;
  const store = createStore<CameraView | null>(() => null);
  let frame: MapFrame | null = null;
  let focus: MapFocus | null = null;
  /** Applies until the first focus or touch. */
  let initialFocus: MapFocus | null = { kind: 'fit', plots };
  /** Where the camera is or, during a move, where it will end. */
  let currentCamera: MapCamera | null = null;
  let reportedCamera: MapCamera | null = null;
  /** True from a touch until the next move: the map view, not this controller, knows the camera. */
  let isUserControlled = false;
  let isHeld = false;
  let cancelRelease: Unsubscribe | undefined;

  function applyFocus(): void {
    if (!frame || isHeld) return;
    const view = store.getState();
    const effectiveFocus = focus ?? initialFocus;
    const camera =
      effectiveFocus && computeFocusCamera({ plotIndex, frame, currentCamera }, effectiveFocus);
    if (!camera) return;
    if (focus) initialFocus = null;

    const window = updateMapWindow(view?.window ?? null, camera, frame);
    const offset =
      currentCamera && createScreenProjection(currentCamera).toScreenPoint(camera.centre);
    if (window === view?.window && offset && Math.hypot(...offset) < MIN_MOVE_PX) return;
    currentCamera = camera;
    isUserControlled = false;
    const durationMs = view && !isMotionReduced ? MOVE_DURATION_MS : 0;
    store.setState({ cameraMove: { camera, durationMs }, window });
  }

  function updateWindow(): void {
    if (isUserControlled) currentCamera = reportedCamera ?? currentCamera;
    const view = store.getState();
    if (!view || !frame || !currentCamera) return;
    const window = updateMapWindow(view.window, currentCamera, frame);
    if (window !== view.window) store.setState({ ...view, window });
  }

  return {
    store,
    setFrame(nextFrame) {
      frame = nextFrame;
      applyFocus();
      updateWindow();
    },
    setFocus(nextFocus) {
      focus = nextFocus;
      applyFocus();
    },
    handleTouchChange(isTouched) {
      cancelRelease?.();
      if (!isTouched) {
        cancelRelease = clock.startTimer(() => {
          isHeld = false;
          applyFocus();
        }, TOUCH_RELEASE_DELAY_MS);
        return;
      }
      isHeld = true;
      initialFocus = null;
      isUserControlled = true;
      // A tap resizes the card. Fitting the map again would move the plot that is tapped next.
      if (focus?.kind !== 'follow') focus = null;
      updateWindow();
    },
    handleDrag() {
      isUserControlled = true;
      initialFocus = null;
      focus = null;
    },
    handleCameraChange(camera) {
      reportedCamera = camera;
      if (isUserControlled) updateWindow();
    },
  };
}
