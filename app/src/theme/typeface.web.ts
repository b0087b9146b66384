export const fontFamily: string | undefined =
  '"Noto Sans Arabic", system-ui, sans-serif';

const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** How much the browser's font size setting enlarges text. */
export function textScale(): number {
  return scale;
}

export function fontSize(points: number): number {
  return points * scale;
}

/** A browser aligns text by its first letter, which strands a Latin name in an Arabic list. */
export function startSide(rtl: boolean): 'left' | 'right' {
  return rtl ? 'right' : 'left';
}
