import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import type { MapMarker, MapViewProps } from '../../map-view';
import { GoogleMapView } from '../map/google-map-view';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const createBounds = (lat: number) => ({
  southWest: { lat, lng: 28 },
  northEast: { lat, lng: 28 },
});

const PERSON: MapMarker = {
  id: 'sos-1',
  kind: 'person',
  coordinates: { lat: -26, lng: 28 },
  accuracyM: 12,
  color: '#DC2626',
  label: 'Ana',
};

const defaultProps: MapViewProps = {
  markers: [PERSON],
  ownPosition: null,
  bounds: createBounds(-26),
  isFollowing: true,
  insets: { top: 0, bottom: 200 },
  isInteractive: true,
  colorScheme: 'light',
  onPan: jest.fn(),
  onMarkerPress: jest.fn(),
};

const animateCamera = jest.fn();

const getMap = () => screen.UNSAFE_getByType(MapView);

const renderMap = (props: Partial<MapViewProps> = {}) => {
  render(<GoogleMapView {...defaultProps} {...props} />, {
    createNodeMock: () => ({ animateCamera }),
  });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  fireEvent(getMap(), 'mapReady');
};

beforeEach(() => {
  jest.clearAllMocks();
});

it('renders a Google map in the given color scheme', () => {
  renderMap({ colorScheme: 'dark' });

  expect(getMap().props).toMatchObject({ provider: 'google', userInterfaceStyle: 'dark' });
});

it('draws an accuracy circle only for a marker with an accuracy', () => {
  renderMap({ markers: [PERSON, { ...PERSON, kind: 'responder', accuracyM: null }] });

  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(2);
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ radius: 12 });
});

it('moves the camera to new bounds while following', () => {
  renderMap();

  screen.rerender(<GoogleMapView {...defaultProps} bounds={createBounds(-27)} />);

  expect(animateCamera).toHaveBeenLastCalledWith(
    { center: { latitude: -27, longitude: 28 }, zoom: 17 },
    expect.anything()
  );
});

it('does not move the camera again for equal bounds', () => {
  renderMap();

  screen.rerender(<GoogleMapView {...defaultProps} bounds={createBounds(-26)} />);

  expect(animateCamera).toHaveBeenCalledTimes(1);
});

it('does not move the camera while not following', () => {
  renderMap({ isFollowing: false });

  expect(animateCamera).not.toHaveBeenCalled();
});

it.each([
  [true, 1],
  [false, 0],
])('reports a pan only for a gesture (isGesture=%s)', (isGesture, expectedCallCount) => {
  renderMap();

  fireEvent(getMap(), 'regionChangeStart', {}, { isGesture });

  expect(defaultProps.onPan).toHaveBeenCalledTimes(expectedCallCount);
});

it('reports a pressed marker', () => {
  renderMap();

  fireEvent.press(screen.UNSAFE_getByType(Marker));

  expect(defaultProps.onMarkerPress).toHaveBeenCalledWith(PERSON);
});
