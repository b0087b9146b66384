// iOS: react-native-maps over the bundled raster tiles. Android and the browser have files of their own.
import {
  BASE_TILE_ZOOM,
  boundsAround,
  RASTER_ZOOM,
  type Point,
} from '@credit-book/core';
import {MainBundlePath} from '@dr.pogodin/react-native-fs';
import {useImperativeHandle, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {
  Circle,
  Marker,
  UrlTile,
  type LatLng,
  type MapUrlTileProps,
  type Region,
} from 'react-native-maps';
import {usePalette} from '@/context/Look';
import {HALO_OPACITY, MOVE_MS} from './geometry';
import {HereMark, PIN_HEIGHT, PinMark} from './marks';
import type {MapFrame, SurfaceProps} from './types';

/** Metres above the ground. Any closer, and the enlarged tiles run out of pixels. */
const CAMERA_RANGE = {
  minCenterCoordinateDistance: 500,
  maxCenterCoordinateDistance: 4_000_000,
};
const TIP_ON_THE_POINT = {x: 0, y: -PIN_HEIGHT / 2};
const HALO_ALPHA = Math.round(HALO_OPACITY * 255).toString(16);

const toLatLng = ({lat, lng}: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

function regionOf({centre, radiusMetres}: MapFrame): Region {
  const {north, south, east, west} = boundsAround(centre, radiusMetres);
  return {
    ...toLatLng(centre),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** A bundled folder stands in as a full tile cache: only then is a missing tile made from a coarser one. */
function tilesIn(folder: string): MapUrlTileProps {
  const path = `${MainBundlePath}/map/${folder}`;
  return {
    urlTemplate: `file://${path}/{z}/{x}/{y}`,
    tileCachePath: path,
    // With an age set, the library does not try to touch each file that it reads.
    tileCacheMaxAge: 1,
    offlineMode: true,
    tileSize: 512,
  };
}

export function MapSurface({
  frame,
  pins,
  preview,
  selectedId,
  onSelectPin,
  onPlacePin,
  here,
  theme,
  ref,
}: SurfaceProps): ReactNode {
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const view = useRef({region: regionOf(frame), width: 0});

  useImperativeHandle(ref, () => ({
    show: next => map.current?.animateToRegion(regionOf(next), MOVE_MS),
    zoomBy(levels) {
      const {region} = view.current;
      const latitudeDelta = Math.min(90, region.latitudeDelta / 2 ** levels);
      const longitudeDelta = Math.min(90, region.longitudeDelta / 2 ** levels);
      map.current?.animateToRegion(
        {...region, latitudeDelta, longitudeDelta},
        MOVE_MS,
      );
    },
  }));

  function place({latitude, longitude}: LatLng): void {
    const {region, width} = view.current;
    const zoom = Math.log2((360 / region.longitudeDelta) * (width / 512));
    onPlacePin?.({lat: latitude, lng: longitude}, zoom);
  }

  return (
    <MapView
      ref={map}
      style={styles.map}
      initialRegion={regionOf(frame)}
      userInterfaceStyle={theme}
      cameraZoomRange={CAMERA_RANGE}
      scrollEnabled={!preview}
      zoomEnabled={!preview}
      rotateEnabled={false}
      pitchEnabled={false}
      onLayout={event => (view.current.width = event.nativeEvent.layout.width)}
      onRegionChangeComplete={region => (view.current.region = region)}
      onPress={({nativeEvent: {action, coordinate}}) =>
        action !== 'marker-press' && place(coordinate)
      }>
      <UrlTile
        {...tilesIn(`${theme}/overview`)}
        maximumZ={BASE_TILE_ZOOM}
        shouldReplaceMapContent
      />
      <UrlTile
        {...tilesIn(`${theme}/ground`)}
        minimumZ={BASE_TILE_ZOOM + 1}
        maximumNativeZ={BASE_TILE_ZOOM}
        shouldReplaceMapContent
      />
      <UrlTile
        {...tilesIn(`${theme}/streets`)}
        minimumZ={BASE_TILE_ZOOM + 1}
        maximumNativeZ={RASTER_ZOOM}
      />
      {here && (
        <>
          <Circle
            center={toLatLng(here)}
            radius={here.accuracy}
            strokeWidth={0}
            fillColor={`${palette.brand}${HALO_ALPHA}`}
          />
          <Marker coordinate={toLatLng(here)}>
            <HereMark />
          </Marker>
        </>
      )}
      {pins.map(({id, point, label}) => (
        <Marker
          key={id}
          accessibilityLabel={label}
          coordinate={toLatLng(point)}
          centerOffset={TIP_ON_THE_POINT}
          zIndex={id === selectedId ? 2 : 1}
          draggable={Boolean(onPlacePin)}
          onDragEnd={event => place(event.nativeEvent.coordinate)}
          onPress={() => onSelectPin?.(id)}>
          <PinMark selected={id === selectedId} />
        </Marker>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({map: {flex: 1, direction: 'ltr'}});
