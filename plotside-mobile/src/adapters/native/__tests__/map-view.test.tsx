import { createPlotIndex } from '@plotside/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createMapScene } from '../../../services/map/map-scene';
import { updateMapWindow } from '../../../services/map/map-window';
import { STATUS_FILLS } from '../../../services/map/status-fills';
import { generatePlots } from '../../../../../dev/support/generated-plots';
import { NativeMapView } from '../map-view';

const mockAddHeader = jest.fn();

// The library's own components run; only its native modules are replaced.
jest.mock('@maplibre/maplibre-react-native', () => {
  const { TurboModuleRegistry } = jest.requireActual('react-native');
  const { getEnforcing } = TurboModuleRegistry;
  const nativeModule = { addHeader: (...args) => mockAddHeader(...args), onLog: () => undefined };
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) => (name.startsWith('MLRN') ? nativeModule : getEnforcing(name)));
  return jest.requireActual('@maplibre/maplibre-react-native');
});

const plots = generatePlots({ rowCount: 3, rangeCount: 1, plotWidthM: 2, plotLengthM: 6 });
const camera = { centre: plots[1].polygon.coordinates[0][0], zoom: 21, bearingDeg: 0 };
const content = {
  window: updateMapWindow(null, camera, { width: 360, height: 640, insetTop: 0, insetBottom: 0 }),
  getPlotFill: () => STATUS_FILLS.recorded,
  position: null,
};

function findNativeViews(type) {
  return screen.root.findAll((node) => node.type === type);
}

function renderMap() {
  const scene = createMapScene(createPlotIndex(plots), true);
  const props = {
    mapStyle: { version: 8, sources: {}, layers: [] },
    tileCredentials: { urlPrefix: 'https://api.example/tiles/', token: 'token' },
    sources: scene.computeSources(content),
    cameraMove: { camera, durationMs: 0 },
    onTap: jest.fn(),
    onDrag: jest.fn(),
    onTouchChange: jest.fn(),
    onCameraChange: jest.fn(),
  };
  render(<NativeMapView {...props} />);
  fireEvent(
    findNativeViews('View').find((view) => view.props.onLayout),
    'layout',
  );
  return { scene, props, mapView: findNativeViews('MLRNMapView')[0] };
}

it('hands every layer to the native map, with bundled glyphs', () => {
  const { props, mapView } = renderMap();
  expect(findNativeViews('MLRNLayer').map((view) => view.props.id)).toEqual(
    props.sources.flatMap(({ layers }) => layers.map(({ id }) => id)),
  );
  expect(JSON.parse(mapView.props.mapStyle).glyphs).toMatch(/^asset:/);
});

it('serialises only the position for a position update', () => {
  const { scene, props } = renderMap();
  const position = { point: camera.centre, accuracyM: 1, isStale: false };
  const sources = scene.computeSources({ ...content, position });
  const stringify = jest.spyOn(JSON, 'stringify');
  screen.rerender(<NativeMapView {...props} sources={sources} />);
  const serialisedValues = stringify.mock.calls.map(([value]) => value);
  stringify.mockRestore();
  expect(sources.filter(({ data }) => serialisedValues.includes(data))).toMatchObject([
    { id: 'position' },
  ]);
});

it('matches the token to the server’s tile routes alone', () => {
  renderMap();
  const [, pattern] = mockAddHeader.mock.lastCall;
  const urls = [
    'https://api.example/tiles/a/1/2/3',
    'https://api-example/tiles/a/1/2/3',
    'https://other.example/?https://api.example/tiles/',
  ];
  expect(urls.filter((url) => new RegExp(pattern).test(url))).toEqual([urls[0]]);
});

it('reports a drag for a moving finger, but not for the animation that Android attributes to the user', () => {
  const { props, mapView } = renderMap();
  const region = { center: camera.centre, zoom: 21, bearing: 0, userInteraction: true };
  fireEvent(mapView, 'regionIsChanging', { nativeEvent: region });
  fireEvent(mapView, 'touchStart', { nativeEvent: { pageX: 100, pageY: 100 } });
  fireEvent(mapView, 'touchMove', { nativeEvent: { pageX: 104, pageY: 100 } });
  expect(props.onCameraChange).toHaveBeenCalledWith(camera);
  expect(props.onDrag).not.toHaveBeenCalled();
  fireEvent(mapView, 'touchMove', { nativeEvent: { pageX: 130, pageY: 100 } });
  expect(props.onDrag).toHaveBeenCalled();
});
