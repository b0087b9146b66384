import {join} from 'node:path';
import {accessFaults} from './audit';
import {expect, test, wordsIn} from './index';

const LOOKS = {
  'en-light': {language: 'en', colorScheme: 'light'},
  'en-dark': {language: 'en', colorScheme: 'dark'},
  'en-large': {language: 'en', colorScheme: 'light', textScale: 2},
  'ar-light': {language: 'ar', colorScheme: 'light'},
  'ar-dark': {language: 'ar', colorScheme: 'dark'},
  'ar-large': {language: 'ar', colorScheme: 'light', textScale: 2},
};

/** Walks through some screens in every look. `snap` checks a screen's controls and saves its picture. */
export function scenes(title, walk) {
  for (const [look, options] of Object.entries(LOOKS)) {
    test(`${title} ${look}`, ({world, open, showToCamera}) =>
      walk({
        world,
        showToCamera,
        language: options.language,
        t: wordsIn(options.language),
        open: (person, more) => open(person, {...options, ...more}),
        async snap(page, name) {
          await page.evaluate(() => document.fonts.ready);
          await page.screenshot({
            path: join(
              import.meta.dirname,
              `../screenshots/${name}.${look}.png`,
            ),
            animations: 'disabled',
          });
          expect.soft(await accessFaults(page), name).toEqual([]);
        },
      }));
  }
}
