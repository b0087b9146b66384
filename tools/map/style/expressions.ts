import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

export function classIn(...classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

/** A size given as `{zoom: value}`, growing smoothly between those zooms. */
export function byZoom(
  stops: Record<number, number>,
  growth = 1.5,
): ExpressionSpecification {
  const pairs = Object.entries(stops)
    .map(([zoom, value]) => [Number(zoom), value] as const)
    .sort(([a], [b]) => a - b);
  return [
    'interpolate',
    ['exponential', growth],
    ['zoom'],
    ...pairs.flat(),
  ] as ExpressionSpecification;
}
