import {describe, expect, jest, test} from '@jest/globals';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {MapSurface as IosSurface} from './MapSurface';
import {MapSurface as AndroidSurface} from './MapSurface.android';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
  ViewAnnotation: 'ViewAnnotation',
}));
jest.mock('@/context/Look', () => ({
  usePalette: () => require('@/theme/palette').darkPalette,
}));

const SHOP = {lat: 29.3375, lng: 48.0756};
const DOOR = {lat: 29.3391, lng: 48.0712};
const view = type => screen.UNSAFE_getByType(type);
const send = (type, event, nativeEvent) =>
  fireEvent(view(type), event, {nativeEvent});

function draw(Surface) {
  const native = {
    animateToRegion: jest.fn(),
    fitBounds: jest.fn(),
    zoomTo: jest.fn(),
  };
  const props = {
    onPlacePin: jest.fn(),
    onSelectPin: jest.fn(),
    onFail: jest.fn(),
    ref: createRef(),
  };
  render(
    <Surface
      {...props}
      frame={{centre: SHOP, radiusMetres: 160}}
      pins={[{id: 'shop', point: SHOP, label: 'Shop'}]}
      theme="dark"
      language="ar"
    />,
    {createNodeMock: () => native},
  );
  return {...props, native};
}

describe('on Android', () => {
  test('draws the bundled style, with the tip of the pin on its point', () => {
    draw(AndroidSurface);
    expect(view('Map').props.mapStyle).toBe('asset://map/styles/dark-ar.json');
    expect(view('ViewAnnotation').props).toMatchObject({
      lngLat: [SHOP.lng, SHOP.lat],
      anchor: 'bottom',
      draggable: true,
    });
  });

  test('reports a tap and a drop as latitude and longitude, and a pan not at all', () => {
    const {onPlacePin} = draw(AndroidSurface);
    send('Map', 'regionDidChange', {zoom: 15});
    send('Map', 'press', {lngLat: [DOOR.lng, DOOR.lat]});
    send('ViewAnnotation', 'dragEnd', {lngLat: [SHOP.lng, SHOP.lat]});
    expect(onPlacePin.mock.calls).toEqual([
      [DOOR, 15],
      [SHOP, 15],
    ]);
  });

  test('zooms from where the view is', () => {
    const {ref, native} = draw(AndroidSurface);
    send('Map', 'regionDidChange', {zoom: 12});
    ref.current.zoomBy(-1);
    expect(native.zoomTo).toHaveBeenCalledWith(11, expect.anything());
  });
});

describe('on iOS', () => {
  const coordinate = {latitude: DOOR.lat, longitude: DOOR.lng};

  test('draws bundled tiles only, in place of the system map', () => {
    draw(IosSurface);
    expect(
      screen.UNSAFE_getAllByType('UrlTile').map(tiles => tiles.props),
    ).toMatchObject([
      {
        tileCachePath: '/bundle/map/dark/overview',
        offlineMode: true,
        shouldReplaceMapContent: true,
      },
      {
        tileCachePath: '/bundle/map/dark/ground',
        offlineMode: true,
        shouldReplaceMapContent: true,
      },
      {
        tileCachePath: '/bundle/map/dark/streets',
        offlineMode: true,
        maximumNativeZ: 16,
      },
    ]);
  });

  test('reports a tap and a drop, but not a tap on the pin itself', () => {
    const {onPlacePin} = draw(IosSurface);
    send('MapView', 'layout', {layout: {width: 512}});
    fireEvent(view('MapView'), 'regionChangeComplete', {
      ...coordinate,
      latitudeDelta: 1,
      longitudeDelta: 360 / 2 ** 15,
    });
    send('MapView', 'press', {coordinate, action: 'marker-press'});
    send('MapView', 'press', {coordinate});
    send('Marker', 'dragEnd', {coordinate});
    expect(onPlacePin.mock.calls).toEqual([
      [DOOR, 15],
      [DOOR, 15],
    ]);
  });

  test('zooms about the middle of the view', () => {
    const {ref, native} = draw(IosSurface);
    fireEvent(view('MapView'), 'regionChangeComplete', {
      ...coordinate,
      latitudeDelta: 0.2,
      longitudeDelta: 0.1,
    });
    ref.current.zoomBy(1);
    expect(native.animateToRegion).toHaveBeenCalledWith(
      {...coordinate, latitudeDelta: 0.1, longitudeDelta: 0.05},
      expect.anything(),
    );
  });
});
