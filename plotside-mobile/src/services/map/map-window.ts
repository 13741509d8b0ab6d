import { computeViewBbox, type Bbox, type MapCamera, type MapFrame } from '@plotside/core';

const WINDOW_MARGIN_PX = 160;
const MAX_ZOOM_DRIFT = 0.2;
const MAX_BEARING_DRIFT_DEG = 3;

/** The area for which labels and fills are prepared, and the camera that they are laid out for. */
export interface MapWindow {
  camera: MapCamera;
  bbox: Bbox;
}

export function containsBbox(outer: Bbox, inner: Bbox): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

function computeAngleBetween(leftDeg: number, rightDeg: number): number {
  const differenceDeg = Math.abs(leftDeg - rightDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}

/** Returns `current` itself for as long as it serves `camera`, so that small moves cost nothing. */
export function updateMapWindow(
  current: MapWindow | null,
  camera: MapCamera,
  frame: MapFrame,
): MapWindow {
  const isCurrentValid =
    current !== null &&
    Math.abs(current.camera.zoom - camera.zoom) <= MAX_ZOOM_DRIFT &&
    computeAngleBetween(current.camera.bearingDeg, camera.bearingDeg) <= MAX_BEARING_DRIFT_DEG &&
    containsBbox(current.bbox, computeViewBbox(camera, frame, 0));
  return isCurrentValid
    ? current
    : { camera, bbox: computeViewBbox(camera, frame, WINDOW_MARGIN_PX) };
}
