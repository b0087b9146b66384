import {
  areasFor,
  hasStreets,
  homeCentre,
  surroundingsOf,
  UNKNOWN_SURROUNDINGS,
  type AreaChoice,
  type AreaName,
  type Atlas,
  type Place,
  type Point,
  type Surroundings,
} from '@credit-book/core';
import {useMemo, useRef, useState} from 'react';
import {useLocalisation} from '@/context/Localisation';
import {currentPosition} from '@/services/device/position';
import {frameAtDoor} from '../geometry';
import type {Here, MapFrame} from '../types';

/** One position of the pin, and the device's accuracy in metres if it came from there. */
export interface PinStep extends Point {
  accuracy?: number;
}

/** A pin as it was left, with the area chosen for it. */
export interface StartingPin extends Point {
  area?: AreaName | null;
}

export type Locating =
  'idle' | 'waiting' | 'denied' | 'timeout' | 'unavailable';

export interface PinPlacing {
  pin: PinStep | null;
  /** Of the pin, or before there is one, of the middle of the frame. */
  around: Surroundings;
  area: AreaName | null;
  /** The areas that the pin may be in. */
  offered: AreaName[];
  /** The area, or the pasted view, jumped to since the pin last moved. */
  visiting: Place | Point | null;
  frame: MapFrame;
  here: Here | undefined;
  locating: Locating;
  changed: boolean;
  canUndo: boolean;
  /** From a tap or a drag, with the map's zoom. */
  placeByHand(point: Point, zoom: number): void;
  placeAt(point: Point): void;
  locate(): Promise<void>;
  visit(place: Place | Point): void;
  chooseArea(area: AreaName): void;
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
export function usePinPlacing(
  atlas: Atlas | undefined,
  initial: StartingPin | null,
): PinPlacing {
  const localisation = useLocalisation();
  const streetsAt = (point: Point): boolean =>
    atlas !== undefined && hasStreets(atlas, point);
  const closeTo = (point: Point): MapFrame =>
    frameAtDoor(point, streetsAt(point));

  const [steps, setSteps] = useState<PinStep[]>([]);
  const [frame, setFrame] = useState(() =>
    initial
      ? closeTo(initial)
      : {centre: homeCentre(localisation), radiusMetres: RADIUS_METRES.home},
  );
  const [visiting, setVisiting] = useState<PinPlacing['visiting']>(null);
  const [choices, setChoices] = useState<AreaChoice[]>([]);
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

  // The latest choice that fits wins, so undoing a move brings back the area too.
  const saved = initial?.area ? [{...initial, area: initial.area}] : [];
  const {area, offered} = areasFor({lat, lng}, around.places, [
    ...choices,
    ...saved,
  ]);

  function choose({ar, en}: AreaName, at: Point): void {
    setChoices([{lat: at.lat, lng: at.lng, area: {ar, en}}, ...choices]);
  }

  function act(next: {
    steps?: PinStep[];
    frame?: MapFrame;
    visiting?: Place | Point;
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
    area,
    offered,
    visiting,
    frame,
    here,
    locating,
    changed:
      steps.length > 0 ||
      (choices.length > 0 && initial !== null && area?.en !== initial.area?.en),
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
      const named = 'kind' in place;
      const kind = named ? place.kind : 'city';
      const radiusMetres = Math.max(least, RADIUS_METRES[kind]);
      // Whoever searched for Salmiya and then taps at its edge means Salmiya.
      if (named) choose(place, place);
      act({frame: {centre: place, radiusMetres}, visiting: place});
    },
    chooseArea: chosen => choose(chosen, {lat, lng}),
    undo() {
      // A jump moved only the view, so undoing it returns to the pin.
      const earlier = visiting ? steps : steps.slice(0, -1);
      const back = earlier[earlier.length - 1] ?? initial;
      act({steps: earlier, frame: back ? closeTo(back) : undefined});
    },
  };
}
