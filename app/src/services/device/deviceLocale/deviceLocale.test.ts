import {expect, jest, test} from '@jest/globals';
import {
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';
import {deviceLocale} from '.';

test.each([
  ['ar', 'KW', '٫', '.'],
  ['ar', 'TN', ',', ','],
  ['en', 'US', '.', '.'],
  ['ar', '', '٫', '.'],
])(
  'reads %s-%s, whose mark is %s',
  (languageCode, countryCode, decimalSeparator, decimalMark) => {
    jest
      .mocked(getLocales)
      .mockReturnValue([
        {languageCode, countryCode, languageTag: languageCode, isRTL: false},
      ]);
    jest
      .mocked(getNumberFormatSettings)
      .mockReturnValue({decimalSeparator, groupingSeparator: ' '});
    jest.mocked(getTimeZone).mockReturnValue('Asia/Kuwait');
    expect(deviceLocale()).toEqual({
      language: languageCode,
      region: countryCode === '' ? undefined : countryCode,
      decimalMark,
      timeZone: 'Asia/Kuwait',
    });
  },
);
