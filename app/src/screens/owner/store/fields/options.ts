import {
  CATEGORIES,
  CURRENCIES,
  HOMELANDS,
  type Category,
  type Currency,
} from '@credit-book/core';
import type {TFunction} from 'i18next';
import type {IconName} from '@/components/Icon';
import {categoryIcon} from '@/components/shop';
import {zoneName} from '../partText';

type Options<Value> = {value: Value; label: string; icon?: IconName}[];

export function categoryOptions(t: TFunction): Options<Category> {
  return CATEGORIES.map(value => ({
    value,
    label: t(`store.category.${value}`),
    icon: categoryIcon[value],
  }));
}

export function currencyOptions(t: TFunction): Options<Currency> {
  return CURRENCIES.map(value => ({
    value,
    label: t(`common.currencyName.${value}`),
  }));
}

/** Our countries' zones, and any others that bear on this store. */
export function zoneOptions(t: TFunction, others: string[]): Options<string> {
  const ours = CURRENCIES.map(currency => HOMELANDS[currency].timeZone);
  return [...new Set([...ours, ...others])].map(value => ({
    value,
    label: zoneName(t, value),
  }));
}
