import type {Language, Point} from '@credit-book/core';
import type {Ref} from 'react';

export interface MapPin {
  id: string;
  point: Point;
  label: string;
}

/** A circle that the map fits into its view. */
export interface MapFrame {
  centre: Point;
  radiusMetres: number;
}

/** Where the device is. */
export interface Here extends Point {
  /** Metres. */
  accuracy: number;
}

export interface MapContent {
  /** The view moves whenever this is a new object, so keep it in state or a memo. */
  frame: MapFrame;
  pins: MapPin[];
  /** A still picture that takes no gestures. */
  preview?: boolean;
  /** Drawn in red, above the others. */
  selectedId?: string;
  onSelectPin?(id: string): void;
  /** Makes the pins draggable and a tap on the map place one. `zoom` is the view's, in MapLibre's levels. */
  onPlacePin?(point: Point, zoom: number): void;
  here?: Here;
}

export interface SurfaceHandle {
  show(frame: MapFrame): void;
  zoomBy(levels: number): void;
}

/** What each platform's file draws. A new theme or language mounts a new one. */
export interface SurfaceProps extends MapContent {
  theme: 'light' | 'dark';
  language: Language;
  onFail(): void;
  ref: Ref<SurfaceHandle>;
}
