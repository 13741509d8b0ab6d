import type { Map as MapLibreMap, MapLibreEvent } from 'maplibre-gl';
import type { MapViewProps } from '@plotside/mobile/src/adapters/map-view';

const LONG_PRESS_DELAY_MS = 500;

/** Reports gestures until `signal` aborts. A held mouse button counts as a long press. */
export function listenForGestures(
  map: MapLibreMap,
  getProps: () => MapViewProps,
  signal: AbortSignal,
): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;
  const pointerIds = new Set<number>();

  function handlePointerDown({ pointerId, offsetX, offsetY }: PointerEvent): void {
    pointerIds.add(pointerId);
    getProps().onTouchChange(true);
    if (map.isEasing()) map.stop();
    wasLongPress = false;
    clearTimeout(longPressTimer);
    if (pointerIds.size > 1) return;
    longPressTimer = setTimeout(() => {
      wasLongPress = true;
      getProps().onLongPress(map.unproject([offsetX, offsetY]).toArray());
    }, LONG_PRESS_DELAY_MS);
  }

  function handlePointerUp({ pointerId }: PointerEvent): void {
    clearTimeout(longPressTimer);
    if (pointerIds.delete(pointerId)) getProps().onTouchChange(pointerIds.size > 0);
  }

  function handleMove({ originalEvent }: MapLibreEvent<unknown>): void {
    if (originalEvent) {
      clearTimeout(longPressTimer);
      getProps().onDrag();
    }
    const centre = map.getCenter().toArray();
    getProps().onCameraChange({ centre, zoom: map.getZoom(), bearingDeg: map.getBearing() });
  }

  map.getCanvas().addEventListener('pointerdown', handlePointerDown, { signal });
  // On a phone, touching the map leaves the focus with the keyboard scanner's input.
  map.on('mousedown', ({ originalEvent }) => originalEvent.preventDefault());
  addEventListener('pointerup', handlePointerUp, { signal });
  addEventListener('pointercancel', handlePointerUp, { signal });
  signal.addEventListener('abort', () => clearTimeout(longPressTimer));
  map.on('wheel', () => getProps().onDrag());
  map.on('move', handleMove);
  map.on('click', (event) => {
    if (!wasLongPress) getProps().onTap(event.lngLat.toArray());
  });
}
