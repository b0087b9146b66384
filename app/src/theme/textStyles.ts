import {StyleSheet, type TextStyle} from 'react-native';
import {fontFamily, fontSize, textScale} from './typeface';

function style(points: number, fontWeight: '400' | '700'): TextStyle {
  const size = fontSize(points);
  return {
    fontFamily,
    fontWeight,
    fontSize: size,
    lineHeight: Math.round(size * 1.45),
  };
}

export const textStyles = StyleSheet.create({
  figure: style(28, '700'),
  heading: style(18, '700'),
  title: style(16, '700'),
  body: style(16, '400'),
  label: style(14, '700'),
  detail: style(14, '400'),
  tag: style(12, '700'),
});

export type TextKind = keyof typeof textStyles;

/** Whether things that sit side by side should be stacked instead. */
export function isLargeText(): boolean {
  return textScale() >= 1.4;
}

/** Props for text in a bar of fixed height, where it may grow by a little only. */
export function cappedText(points: number): {
  maxFontSizeMultiplier: number;
  style: TextStyle;
} {
  const most = 1.2;
  const size = Math.min(fontSize(points), points * most);
  return {
    maxFontSizeMultiplier: most,
    style: {fontSize: size, lineHeight: Math.round(size * 1.45)},
  };
}
