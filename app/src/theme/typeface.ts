import {PixelRatio} from 'react-native';

export const fontFamily: string | undefined = undefined;

/** How much the user has enlarged text. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}

/** The size to ask for, given that phones enlarge text by themselves. */
export function fontSize(points: number): number {
  return points;
}

/** In text, phones read `left` as the side where the layout starts. */
export function startSide(_rtl: boolean): 'left' | 'right' {
  return 'left';
}
