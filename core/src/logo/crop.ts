import * as z from 'zod';

const MOST_ZOOM = 20;
/** How far in an owner may go, past the zoom that fills the square. */
const PAST_FILLING = 3;

/** Which square of a picture becomes a logo. It holds at any size of that picture. */
export interface Crop {
  /** The square's middle, as a share of the upright picture's width and height. */
  x: number;
  y: number;
  /** The picture's longer side over the square's. At 1 the whole picture fits, with margins. */
  zoom: number;
}

export interface PictureSize {
  width: number;
  height: number;
}

export const WHOLE_PICTURE: Crop = {x: 0.5, y: 0.5, zoom: 1};

const share = z.coerce.number().min(0).max(1).default(0.5);

/** An upload with a `zoom` is stored as that square. */
export const cropQuery = z.object({
  x: share,
  y: share,
  zoom: z.coerce.number().min(1).max(MOST_ZOOM).optional(),
});

const within = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** The least zoom that leaves no margin. */
export function fillingZoom({width, height}: PictureSize): number {
  return Math.min(MOST_ZOOM, Math.max(width / height, height / width));
}

export function mostZoom(size: PictureSize): number {
  return Math.min(MOST_ZOOM, fillingZoom(size) * PAST_FILLING);
}

/** In the picture's pixels. */
export function cropSide({width, height}: PictureSize, zoom: number): number {
  return Math.max(width, height) / zoom;
}

/** The nearest crop that stays on the picture, or is centred where the picture is too short for it. */
export function settleCrop(size: PictureSize, crop: Crop): Crop {
  const zoom = within(crop.zoom, 1, mostZoom(size));
  const along = (middle: number, length: number): number => {
    const half = Math.min(0.5, cropSide(size, zoom) / length / 2);
    return within(middle, half, 1 - half);
  };
  return {x: along(crop.x, size.width), y: along(crop.y, size.height), zoom};
}
