import type {Point} from '@credit-book/core';
import type {Map as MapLibreMap} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {usePalette} from '@/context/Look';
import {maplibre, PACK_ROOT} from '@/services/map/mapLibre.web';
import {Touch} from '../Touch';
import {BrowserMarker, onSingleTap, useAccuracyHalo} from './browserParts.web';
import {frameBox, MOVE_MS, ZOOM} from './geometry';
import {HereMark, PinMark} from './marks';
import type {SurfaceProps} from './types';

const FILL = {position: 'absolute', inset: 0} as const;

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
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const [loaded, setLoaded] = useState(false);
  const [busy, setBusy] = useState(true);
  useAccuracyHalo(loaded ? map : undefined, here, usePalette().brand);

  useImperativeHandle(ref, () => ({
    show: next =>
      map?.fitBounds(frameBox(next), {
        duration: preview ? 0 : MOVE_MS,
        linear: true,
      }),
    zoomBy: levels => map?.zoomTo(map.getZoom() + levels, {duration: MOVE_MS}),
  }));

  const place = (point: Point): void =>
    map && onPlacePin?.(point, map.getZoom());
  const onTap = useEffectEvent(place);
  const fail = useEffectEvent(onFail);
  const create = useEffectEvent(
    (element: HTMLElement) =>
      new maplibre.Map({
        container: element,
        style: `${PACK_ROOT}styles/${theme}-${language}.json`,
        bounds: frameBox(frame),
        minZoom: ZOOM.least,
        maxZoom: ZOOM.most,
        maxPitch: 0,
        interactive: !preview,
        dragRotate: false,
        attributionControl: false,
        renderWorldCopies: false,
        validateStyle: false,
      }),
  );

  useEffect(() => {
    let created: MapLibreMap;
    try {
      created = create(container.current as HTMLElement);
    } catch {
      // The browser has no WebGL.
      return fail();
    }
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // The view around it carries the map's name, in the reader's language.
    created.getCanvas().removeAttribute('role');
    created.getCanvas().removeAttribute('aria-label');
    created.on('style.load', () => setLoaded(true));
    created.on('movestart', () => setBusy(true));
    created.on('idle', () => setBusy(false));
    // A tile that fails leaves a gap; without a style there is no map at all.
    created.on('error', () => created.getLayersOrder().length === 0 && fail());
    const stopTaps = onSingleTap(created, point => onTap(point));
    setMap(created);
    return () => {
      stopTaps();
      created.remove();
    };
  }, []);

  return (
    <div ref={container} dir="ltr" aria-busy={busy} style={FILL}>
      {map && here && (
        <BrowserMarker map={map} point={here} anchor="center" layer={0}>
          <HereMark />
        </BrowserMarker>
      )}
      {map &&
        pins.map(({id, point, label}) => (
          <BrowserMarker
            key={id}
            map={map}
            point={point}
            anchor="bottom"
            layer={id === selectedId ? 2 : 1}
            onDrop={onPlacePin && place}>
            {onSelectPin ? (
              <Touch aria-label={label} onPress={() => onSelectPin(id)}>
                <PinMark selected={id === selectedId} />
              </Touch>
            ) : (
              <div role="img" aria-label={label}>
                <PinMark selected={id === selectedId} />
              </div>
            )}
          </BrowserMarker>
        ))}
    </div>
  );
}
