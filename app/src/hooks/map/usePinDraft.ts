import {
  hasStreets,
  homeCentre,
  surroundingsOf,
  UNKNOWN_SURROUNDINGS,
  type Atlas,
  type Place,
  type Point,
  type Surroundings,
} from '@credit-book/core';
import {useMemo, useRef, useState} from 'react';
import {frameAtDoor} from '../../components/map/geometry';
import type {Here, MapFrame} from '../../components/map/types';
import {useReader} from '../../context/Reader';
import {currentPosition} from '../../services/device/position';

/** One position of the pin, and the device's accuracy in metres if it came from there. */
export interface PinStep extends Point {
  accuracy?: number;
}

export type Locating =
  'idle' | 'waiting' | 'denied' | 'timeout' | 'unavailable';

export interface PinDraft {
  pin: PinStep | null;
  /** Of the pin, or before there is one, of the middle of the frame. */
  around: Surroundings;
  /** The area jumped to since the pin last moved. */
  visiting: Place | null;
  frame: MapFrame;
  here: Here | undefined;
  locating: Locating;
  changed: boolean;
  canUndo: boolean;
  /** From a tap or a drag, with the map's zoom. */
  placeByHand(point: Point, zoom: number): void;
  placeAt(point: Point): void;
  locate(): Promise<void>;
  visit(place: Place): void;
  undo(): void;
}

/** Further out, a fingertip covers a whole block. */
const BLOCK_ZOOM = 14;
const RADIUS_METRES = {
  home: 14_000,
  city: 4000,
  town: 900,
  area: 600,
  hamlet: 600,
};

/** The picker's pin, its history and the view that follows it. */
export function usePinDraft(
  atlas: Atlas | undefined,
  initial: Point | null,
): PinDraft {
  const reader = useReader();
  const streetsAt = (point: Point): boolean =>
    atlas !== undefined && hasStreets(atlas, point);
  const closeTo = (point: Point): MapFrame =>
    frameAtDoor(point, streetsAt(point));

  const [steps, setSteps] = useState<PinStep[]>([]);
  const [frame, setFrame] = useState(() =>
    initial
      ? closeTo(initial)
      : {centre: homeCentre(reader), radiusMetres: RADIUS_METRES.home},
  );
  const [visiting, setVisiting] = useState<Place | null>(null);
  const [here, setHere] = useState<Here>();
  const [locating, setLocating] = useState<Locating>('idle');
  /** Counts the owner's actions, so that a late position never overrules a newer one. */
  const actions = useRef(0);

  const pin = steps[steps.length - 1] ?? initial;
  const {lat, lng} = pin ?? frame.centre;
  const around = useMemo(
    () => (atlas ? surroundingsOf(atlas, {lat, lng}) : UNKNOWN_SURROUNDINGS),
    [atlas, lat, lng],
  );

  function act(next: {
    steps?: PinStep[];
    frame?: MapFrame;
    visiting?: Place;
  }): void {
    actions.current++;
    setLocating('idle');
    setVisiting(next.visiting ?? null);
    if (next.steps) setSteps(next.steps);
    if (next.frame) setFrame(next.frame);
  }

  return {
    pin,
    around,
    visiting,
    frame,
    here,
    locating,
    changed: steps.length > 0,
    canUndo: pin !== null && (steps.length > 0 || visiting !== null),
    placeByHand: (point, zoom) =>
      act({
        steps: [...steps, point],
        frame:
          zoom < BLOCK_ZOOM && streetsAt(point)
            ? {centre: point, radiusMetres: 300}
            : undefined,
      }),
    placeAt: point => act({steps: [...steps, point], frame: closeTo(point)}),
    async locate() {
      const asked = ++actions.current;
      setLocating('waiting');
      const position = await currentPosition();
      if (asked !== actions.current) return;
      if (position.status !== 'found') return setLocating(position.status);
      const {status, ...found} = position;
      const radiusMetres = Math.max(
        closeTo(found).radiusMetres,
        found.accuracy * 1.2,
      );
      setHere(found);
      act({steps: [...steps, found], frame: {centre: found, radiusMetres}});
    },
    visit(place) {
      const least = closeTo(place).radiusMetres;
      const radiusMetres = Math.max(least, RADIUS_METRES[place.kind]);
      act({frame: {centre: place, radiusMetres}, visiting: place});
    },
    undo() {
      // A jump moved only the view, so undoing it returns to the pin.
      const earlier = visiting ? steps : steps.slice(0, -1);
      const back = earlier[earlier.length - 1] ?? initial;
      act({steps: earlier, frame: back ? closeTo(back) : undefined});
    },
  };
}
