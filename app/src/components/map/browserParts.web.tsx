import type {Point} from '@credit-book/core';
import type {Map as MapLibreMap} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {createPortal} from 'react-dom';
import {maplibre} from '@/services/map/mapLibre.web';
import {accuracyHalo, HALO_OPACITY} from './geometry';
import type {Here} from './types';

const DOUBLE_TAP_MS = 300;

/** Taps on the map itself, but not the first half of a double tap, which zooms. */
export function onSingleTap(
  map: MapLibreMap,
  listener: (point: Point) => void,
): () => void {
  let waiting: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(waiting);
  map.on('mousedown', cancel);
  map.on('touchstart', cancel);
  map.on('click', ({lngLat: {lat, lng}, originalEvent: {target, detail}}) => {
    if (target !== map.getCanvas() || detail > 1) return;
    waiting = setTimeout(() => listener({lat, lng}), DOUBLE_TAP_MS);
  });
  return cancel;
}

export function useAccuracyHalo(
  map: MapLibreMap | undefined,
  here: Here | undefined,
  colour: string,
): void {
  // A layout effect, so that it is undone before the map is removed.
  useLayoutEffect(() => {
    if (!map || !here) return;
    map.addLayer({
      id: 'here',
      type: 'fill',
      source: {type: 'geojson', data: accuracyHalo(here)},
      paint: {'fill-color': colour, 'fill-opacity': HALO_OPACITY},
    });
    return () => void map.removeLayer('here').removeSource('here');
  }, [map, here, colour]);
}

interface MarkerProps extends PropsWithChildren {
  map: MapLibreMap;
  point: Point;
  anchor: 'bottom' | 'center';
  /** Higher is drawn over lower. */
  layer: number;
  /** Makes it draggable. */
  onDrop?(point: Point): void;
}

export function BrowserMarker({
  map,
  point: {lat, lng},
  anchor,
  layer,
  onDrop,
  children,
}: MarkerProps): ReactNode {
  const [marker] = useState(
    () =>
      new maplibre.Marker({
        element: document.createElement('div'),
        anchor,
        draggable: Boolean(onDrop),
        subpixelPositioning: true,
      }),
  );
  const element = marker.getElement();
  const dropped = useEffectEvent(() => {
    const spot = marker.getLngLat();
    onDrop?.({lat: spot.lat, lng: spot.lng});
  });

  useEffect(() => {
    marker.setLngLat([lng, lat]);
    element.style.zIndex = String(layer);
  }, [marker, element, lat, lng, layer]);

  useEffect(() => {
    const dragging = marker.on('dragend', () => dropped());
    marker.addTo(map);
    // The children say what the marker is.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.cursor = marker.isDraggable() ? 'grab' : '';
    return () => {
      dragging.unsubscribe();
      marker.remove();
    };
  }, [map, marker, element]);

  return createPortal(children, element);
}
