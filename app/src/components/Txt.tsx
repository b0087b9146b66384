import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {useLocalisation} from '@/context/Localisation';
import {usePalette} from '@/context/Look';
import type {Tone} from '@/theme/palette';
import {textStyles, type TextKind} from '@/theme/textStyles';
import {startSide} from '@/theme/typeface';
import {directionOf} from '@/utils/direction';

interface Props extends TextProps {
  kind?: TextKind;
  /** Detail text is grey unless given one. */
  tone?: Tone;
  align?: 'start' | 'center' | 'end';
}

export function Txt({
  kind = 'body',
  tone,
  align = 'start',
  style,
  ...text
}: Props): ReactNode {
  const palette = usePalette();
  const {rtl} = useLocalisation();
  const ink = tone ?? (kind === 'detail' ? 'neutral' : undefined);
  const start = startSide(rtl);
  const end = start === 'left' ? 'right' : 'left';
  const words = typeof text.children === 'string' ? text.children : '';
  return (
    <Text
      {...text}
      style={[
        textStyles[kind],
        {
          color: ink ? palette.ink[ink] : palette.text,
          textAlign: ({start, end, center: 'center'} as const)[align],
          writingDirection: directionOf(words),
        },
        style,
      ]}
    />
  );
}
