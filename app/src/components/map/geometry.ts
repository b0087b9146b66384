import {boundsAround, type Point} from '@credit-book/core';
import type {Here, MapFrame} from './types';

export const ZOOM = {least: 4, most: 19};
export const MOVE_MS = 350;
export const HALO_OPACITY = 0.15;

export function toLngLat({lat, lng}: Point): [number, number] {
  return [lng, lat];
}

/** West, south, east and north, as MapLibre takes them. */
export function frameBox(frame: MapFrame): [number, number, number, number] {
  const box = boundsAround(frame.centre, frame.radiusMetres);
  const onMap = (lat: number): number => Math.max(-85, Math.min(85, lat));
  return [box.west, onMap(box.south), box.east, onMap(box.north)];
}

/** Close enough to tell doors apart, or without streets, wide enough to show a coast or a town. */
export function frameAtDoor(centre: Point, streets: boolean): MapFrame {
  return {centre, radiusMetres: streets ? 160 : 6000};
}

/** The circle within which the device may really be. */
export function accuracyHalo(here: Here): GeoJSON.Polygon {
  const {north, east} = boundsAround(here, here.accuracy);
  const ring = Array.from({length: 49}, (_, step) => {
    const angle = ((step % 48) * Math.PI) / 24;
    return [
      here.lng + (east - here.lng) * Math.cos(angle),
      here.lat + (north - here.lat) * Math.sin(angle),
    ];
  });
  return {type: 'Polygon', coordinates: [ring]};
}
