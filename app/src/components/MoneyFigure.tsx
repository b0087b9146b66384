import type {Amount, Currency, Fils} from '@credit-book/core';
import type {ReactNode} from 'react';
import {Text} from 'react-native';
import {useFormat} from '@/context/Localisation';
import type {Tone} from '@/theme/palette';
import {isLargeText, textStyles, type TextKind} from '@/theme/textStyles';
import {directionOf} from '@/utils/direction';
import {Txt} from './Txt';

interface Props {
  amount: Amount | Fils;
  currency: Currency;
  /** A card's headline, or the end of a row. */
  size?: 'headline' | 'row';
  tone?: Tone;
  testID?: string;
}

/** The decimal mark and three digits. */
const FILS_LENGTH = 4;
/** The most characters that fit across a narrow phone at full size. */
const FITS = {usual: 20, largeText: 14};

/** The size of the dinars, then of the fils and the currency. */
function kindsFor(size: Props['size'], length: number): [TextKind, TextKind] {
  if (isLargeText())
    return length > FITS.largeText ? ['label', 'tag'] : ['heading', 'tag'];
  return size === 'row' || length > FITS.usual
    ? ['heading', 'label']
    : ['figure', 'title'];
}

/** An amount to be read at a glance: 12.500 must not look like twelve thousand, so the fils are smaller. */
export function MoneyFigure({
  amount,
  currency,
  size = 'headline',
  tone,
  testID,
}: Props): ReactNode {
  const format = useFormat();
  const text = format.money(amount, currency);
  const dinars = format.amount(amount).slice(0, -FILS_LENGTH);
  const at = text.indexOf(dinars);
  const [kind, lesser] = kindsFor(size, text.length);
  const {fontSize = 0} = textStyles[kind];
  const small = {fontSize: textStyles[lesser].fontSize};
  return (
    <Txt
      kind={kind}
      tone={tone}
      testID={testID}
      style={{
        writingDirection: directionOf(text),
        lineHeight: fontSize * 1.25,
      }}>
      <Text style={small}>{text.slice(0, at)}</Text>
      {dinars}
      <Text style={small}>{text.slice(at + dinars.length)}</Text>
    </Txt>
  );
}
