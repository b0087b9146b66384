import {
  numberStyleFor,
  type DecimalMark,
  type Digits,
  type Language,
} from '@credit-book/core';
import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createTranslator} from '@/i18n';
import {createFormat, type Format} from '@/i18n/format';
import {deviceLocale} from '@/services/device/deviceLocale';
import {usePreferences} from './Preferences';
import {requiredContext} from './requiredContext';

/** The person reading the screen. */
export interface Localisation {
  language: Language;
  rtl: boolean;
  digits: Digits;
  region: string | undefined;
  decimalMark: DecimalMark;
  /** The device's zone. A store's dates go by the store's. */
  timeZone: string;
  format: Format;
}

const [Context, useLocalisation] = requiredContext<Localisation>(
  'LocalisationProvider',
);
export {useLocalisation};

export function useFormat(): Format {
  return useLocalisation().format;
}

export function LocalisationProvider({children}: PropsWithChildren): ReactNode {
  const {locale, digits} = usePreferences().preferences;

  const {localisation, translator} = useMemo(() => {
    const device = deviceLocale();
    const language =
      (locale === 'system' ? device.language : locale) === 'ar' ? 'ar' : 'en';
    const style = numberStyleFor(language, device, digits);
    const i18n = createTranslator(language, style);
    const format = createFormat(i18n.t, language, device.region, style);
    return {
      translator: i18n,
      localisation: {
        ...device,
        ...style,
        language,
        rtl: language === 'ar',
        format,
      } as const,
    };
  }, [locale, digits]);

  return (
    <Context value={localisation}>
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </Context>
  );
}
