import {
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';
import type {ReadDeviceLocale} from './types';

export const deviceLocale: ReadDeviceLocale = () => {
  const [preferred] = getLocales();
  return {
    language: preferred?.languageCode ?? 'en',
    region: preferred?.countryCode || undefined,
    decimalMark: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
    timeZone: getTimeZone(),
  };
};
