import {localDigits, type NumberStyle} from '../text/numberStyle';
import {toAmount, type Fils} from './fils';

/** The size of an amount, with three decimals and no sign: screens say "in credit" in words. */
export function formatAmount(fils: Fils, style: NumberStyle): string {
  const [whole = '', fraction = ''] = toAmount(Math.abs(fils)).split('.');
  const [group, decimal] =
    style.digits === 'arabic'
      ? ['٬', '٫']
      : [style.decimalMark === '.' ? ',' : '.', style.decimalMark];
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  return localDigits(grouped + decimal + fraction, style);
}
