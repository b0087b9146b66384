import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {usePalette} from '../context/Look';
import {useReader} from '../context/Reader';
import type {Tone} from '../theme/palette';
import {textStyles, type TextKind} from '../theme/textStyles';
import {textStart} from '../theme/typeface';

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
  const {rtl} = useReader();
  const ink = tone ?? (kind === 'detail' ? 'neutral' : undefined);
  const start = textStart(rtl);
  const end = start.textAlign === 'left' ? 'right' : 'left';
  return (
    <Text
      {...text}
      style={[
        textStyles[kind],
        start,
        align !== 'start' && {textAlign: align === 'end' ? end : align},
        {color: ink ? palette.ink[ink] : palette.text},
        style,
      ]}
    />
  );
}
