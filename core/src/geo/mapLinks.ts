import {readCoordinates} from './coordinates';
import type {Point} from './point';

const LINK =
  /(?:https?:\/\/|geo:|[a-z]+:\/\/|(?:[a-z]+\.)+[a-z]{2,}\/)(?:[^\s<>]*\d,\s[-+]?\d+\.\d+\S*|[^\s<>]*)/gi;
const SHORT_LINK =
  /(?:goo\.gl|g\.co|g\.page|share\.google|maps\.apple\/p|(?:osm|openstreetmap)\.org\/go|bit\.ly)\/|waze\.com\/ul\/h/i;

const NUMBER = '(-?\\d+(?:\\.\\d+)?)';
const PAIR = `${NUMBER}[\\s+]*,[\\s+]*${NUMBER}`;
const patterns = (...sources: string[]): RegExp[] =>
  sources.map(source => new RegExp(source, 'i'));

/** Where links keep the place that they are about, the surest first. */
const PLACE = patterns(
  // Google lists earlier searches first, so the last pair is the place.
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `[?&](?:destination|daddr|coordinate|q|query)=(?:loc:|[^&]*@)?${PAIR}(?=$|[&#(\\s+,])`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&]to=ll\\.${PAIR}`,
  `/(?:place|search)/${PAIR}(?=$|[/?])`,
  `/dir/(?:[^/]*/)+${PAIR}/?(?=$|[@?]|data)`,
  `^geo:${PAIR}`,
  // Beside a zoom and no name, `ll` is only the middle of the view.
  `^(?:(?!.*[?&]z=)|(?=.*[?&]q=)).*[?&]ll=${PAIR}`,
);
const VIEWPORT = patterns(
  `/@${PAIR}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
  `[?&](?:center|cp|ll)=${NUMBER}[,~]${NUMBER}`,
);

const ZOOM = /(?:\/@[^/]*,(?=[\d.]+z)|#map=|[?&](?:z|zoom|lvl)=)(\d+)/i;
/** Google's satellite view gives its height in metres instead. */
const VIEW_METRES = /\/@[^/]*,(\d+)(?:\.\d+)?m\b/i;
/** Any wider, and the middle of a view is not a particular building. */
const DOOR_VIEW = {zoom: 16, metres: 2000};

function unescaped(link: string): string {
  return link.replace(/(?:%[0-9a-f]{2})+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

function firstPoint(link: string, candidates: RegExp[]): Point | null {
  for (const pattern of candidates) {
    const [, first, second] = pattern.exec(link) ?? [];
    const [lat, lng] = [Number(first), Number(second)];
    // `geo:0,0` stands for "see the query".
    if (first === undefined || (lat === 0 && lng === 0)) continue;
    return /\byandex\./i.test(link) ? {lat: lng, lng: lat} : {lat, lng};
  }
  return null;
}

/** The links in a shared message, with their escapes undone, and the words around them. */
export function findLinks(text: string): {links: string[]; words: string} {
  return {
    links: (text.match(LINK) ?? []).map(unescaped),
    words: text.replace(LINK, ' '),
  };
}

export function isShortLink(link: string): boolean {
  return SHORT_LINK.test(link);
}

export function placeInLink(link: string): Point | null {
  const written = /\/place\/([^/?]+)/.exec(link)?.[1] ?? '';
  return (
    firstPoint(link, PLACE) ?? readCoordinates(written.replace(/\+/g, ' '))
  );
}

/** The middle of a route is neither of its ends, so a route has no useful viewport. */
export function viewportInLink(link: string): Point | null {
  return link.includes('/dir/') ? null : firstPoint(link, VIEWPORT);
}

export function showsWideView(link: string): boolean {
  return (
    Number(ZOOM.exec(link)?.[1]) < DOOR_VIEW.zoom ||
    Number(VIEW_METRES.exec(link)?.[1]) > DOOR_VIEW.metres
  );
}
