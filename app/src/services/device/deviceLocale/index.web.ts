import type {ReadDeviceLocale} from './types';

export const deviceLocale: ReadDeviceLocale = () => {
  // Chromium on Linux can report a POSIX name, such as en-US@posix.
  const locale = new Intl.Locale(navigator.language.replace(/@.*/, ''));
  return {
    language: locale.language,
    region: locale.region,
    decimalMark: (1.5).toLocaleString(locale).includes(',') ? ',' : '.',
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
};
