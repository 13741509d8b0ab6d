import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraRef,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { MAX_MAP_ZOOM } from '@plotside/core';
import { memo, useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {
  GEOJSON_SOURCE_OPTIONS,
  toCameraOptions,
  type MapSource,
  type MapViewProps,
} from '../map-view';
import { setTileCredentials } from './tile-credentials';

/** The files that `plugins/with-map-glyphs.js` adds to the app's bundle. */
const GLYPH_URL_TEMPLATE = 'asset://{fontstack}-{range}.pbf';
const DRAG_THRESHOLD_DP = 10;

/** Memoised, because `GeoJSONSource` serialises its data on every render. */
const SourceLayers = memo(function SourceLayers({ source }: { source: MapSource }): ReactElement {
  return (
    <GeoJSONSource id={source.id} data={source.data} {...GEOJSON_SOURCE_OPTIONS}>
      {source.layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={source.beforeLayerId} />
      ))}
    </GeoJSONSource>
  );
});

export function NativeMapView(props: MapViewProps): ReactElement {
  const { tileCredentials, cameraMove } = props;
  const [mapStyle] = useState(() =>
    JSON.stringify({ ...props.mapStyle, glyphs: GLYPH_URL_TEMPLATE }),
  );
  const [initialViewState] = useState(() => toCameraOptions(cameraMove.camera));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const cameraRef = useRef<CameraRef>(null);
  const touchOrigin = useRef({ pageX: 0, pageY: 0 });

  // `Map` mounts its native view only after its first layout, so this precedes any tile request.
  useLayoutEffect(() => setTileCredentials(tileCredentials), [tileCredentials]);

  useEffect(() => {
    if (!isStyleLoaded) return;
    const duration = cameraMove.durationMs;
    cameraRef.current?.easeTo({
      ...toCameraOptions(cameraMove.camera),
      duration,
      easing: 'linear',
    });
  }, [cameraMove, isStyleLoaded]);

  const handleTouchStart = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    touchOrigin.current = { pageX, pageY };
    props.onTouchChange(true);
  };
  // Android sets a region event's `userInteraction` for `easeTo` too, so drags are read from touches.
  const handleTouchMove = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    const origin = touchOrigin.current;
    if (Math.hypot(pageX - origin.pageX, pageY - origin.pageY) > DRAG_THRESHOLD_DP) props.onDrag();
  };
  const handleRegionChange = (event: NativeSyntheticEvent<ViewStateChangeEvent>): void => {
    const { center, zoom, bearing } = event.nativeEvent;
    props.onCameraChange({ centre: center, zoom, bearingDeg: bearing });
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onTouchStart={handleTouchStart}
      onTouchMove={handleTouchMove}
      onTouchEnd={(event) => props.onTouchChange(event.nativeEvent.touches.length > 0)}
      onTouchCancel={() => props.onTouchChange(false)}
    >
      <Map
        mapStyle={mapStyle}
        attribution={false}
        compass={false}
        logo={false}
        touchPitch={false}
        doubleTapZoom={false}
        onPress={(event) => props.onTap(event.nativeEvent.lngLat)}
        onLongPress={(event) => props.onLongPress(event.nativeEvent.lngLat)}
        onRegionIsChanging={handleRegionChange}
        onRegionDidChange={handleRegionChange}
        onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      >
        <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_MAP_ZOOM} />
        {props.sources.map((source) => (
          <SourceLayers key={source.id} source={source} />
        ))}
      </Map>
    </View>
  );
}
