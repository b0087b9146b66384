import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapView,
  ViewAnnotation,
  type CameraRef,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import {useImperativeHandle, useRef, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '@/context/Look';
import {
  accuracyHalo,
  frameBox,
  HALO_OPACITY,
  MOVE_MS,
  toLngLat,
  ZOOM,
} from './geometry';
import {HereMark, PinMark} from './marks';
import type {MapFrame, SurfaceProps} from './types';

export function MapSurface({
  frame,
  pins,
  preview,
  selectedId,
  onSelectPin,
  onPlacePin,
  here,
  theme,
  language,
  onFail,
  ref,
}: SurfaceProps): ReactNode {
  const palette = usePalette();
  const camera = useRef<CameraRef>(null);
  const zoom = useRef(ZOOM.most);
  const [firstFrame] = useState(frame);

  function show(next: MapFrame): void {
    camera.current?.fitBounds(frameBox(next), {
      duration: MOVE_MS,
      easing: 'ease',
    });
  }
  useImperativeHandle(ref, () => ({
    show,
    zoomBy: levels =>
      camera.current?.zoomTo(zoom.current + levels, {duration: MOVE_MS}),
  }));

  const place = ([lng, lat]: LngLat): void =>
    onPlacePin?.({lat, lng}, zoom.current);

  return (
    <MapView
      style={styles.map}
      mapStyle={`asset://map/styles/${theme}-${language}.json`}
      // A surface view would not be clipped by the rounded corners of a card.
      androidView="texture"
      attribution={false}
      logo={false}
      dragPan={!preview}
      touchZoom={!preview}
      doubleTapZoom={!preview}
      touchRotate={false}
      touchPitch={false}
      onDidFailLoadingMap={onFail}
      onDidFinishLoadingStyle={() => frame !== firstFrame && show(frame)}
      onRegionDidChange={event => (zoom.current = event.nativeEvent.zoom)}
      onPress={event => place(event.nativeEvent.lngLat)}>
      <Camera
        ref={camera}
        initialViewState={{bounds: frameBox(firstFrame)}}
        minZoom={ZOOM.least}
        maxZoom={ZOOM.most}
      />
      {here && (
        <>
          <GeoJSONSource id="here" data={accuracyHalo(here)}>
            <Layer
              id="here"
              type="fill"
              paint={{
                'fill-color': palette.brand,
                'fill-opacity': HALO_OPACITY,
              }}
            />
          </GeoJSONSource>
          <ViewAnnotation lngLat={toLngLat(here)}>
            <HereMark />
          </ViewAnnotation>
        </>
      )}
      {pins.map(({id, point}) => (
        <ViewAnnotation
          // An annotation is drawn once, as a bitmap, so a new look needs a new one.
          key={`${id} ${id === selectedId}`}
          lngLat={toLngLat(point)}
          anchor="bottom"
          draggable={Boolean(onPlacePin)}
          onDragEnd={event => place(event.nativeEvent.lngLat)}
          onPress={() => onSelectPin?.(id)}>
          <PinMark selected={id === selectedId} />
        </ViewAnnotation>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({map: {flex: 1, direction: 'ltr'}});
