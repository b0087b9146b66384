import type {Place, PlaceKind} from '@credit-book/core';
import {BAHRAIN} from './bahrain';
import {KUWAIT} from './kuwait';

/** Cities elsewhere whose Arabic name GeoNames leaves in doubt. */
const ELSEWHERE = {
  IQ: `
    Baghdad|بغداد|33.341|44.401|city
    Erbil|أربيل|36.183|44.012|city|Irbil,Arbil,Hawler,هولير
    Duhok|دهوك|36.867|42.988|city|Dohuk,Dihok
    Dujail|الدجيل|33.847|44.234|town
    Samawah|السماوة|31.332|45.294|town
    Soran|سوران|36.653|44.544|town|Diana,ديانا`,
  JO: `
    Amman|عمّان|31.955|35.925|city
    Russeifa|الرصيفة|32.018|36.046|town|Rusaifa`,
  LY: `
    Tripoli|طرابلس|32.887|13.187|city|Tarabulus
    Sabha|سبها|27.038|14.428|city|Sebha
    Tajura|تاجوراء|32.882|13.351|town
    Tarhuna|ترهونة|32.435|13.633|town`,
  OM: `
    Muscat|مسقط|23.584|58.408|city|Masqat
    Bawshar|بوشر|23.555|58.400|town|Bausher,Bousher
    Salalah|صلالة|17.015|54.092|city
    Saham|صحم|24.172|56.889|town
    Ibri|عبري|23.226|56.516|town`,
  TN: `
    Tunis|تونس|36.807|10.176|city`,
};

/**
 * Our own list, model-written, with the spellings of everyday life. A row is
 * `English|Arabic|lat|lng|kind|aliases`; the kind is `area` if left out. Points
 * are rough middles, good for labels and for "near", and never saved as a pin.
 */
export function mainAreas(): Place[] {
  const tables = {KW: KUWAIT, BH: BAHRAIN, ...ELSEWHERE};
  return Object.entries(tables).flatMap(([country, table]) =>
    table
      .trim()
      .split('\n')
      .map(row => {
        const [en = '', ar = '', lat, lng, kind, aliases] = row
          .trim()
          .split('|');
        return {
          en,
          ar,
          aliases: aliases?.split(',') ?? [],
          country,
          lat: Number(lat),
          lng: Number(lng),
          kind: (kind || 'area') as PlaceKind,
        };
      }),
  );
}
