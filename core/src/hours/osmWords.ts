import type {Occasion} from './hours';

export const OSM_DAYS = 'Mo Tu We Th Fr Sa Su'.split(' ');
export const OSM_MONTHS =
  'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** An occasion travels as its rule's comment. */
export const OSM_COMMENTS: Record<Occasion, string> = {
  ramadan: 'Ramadan',
  fitr: 'Eid al-Fitr',
  adha: 'Eid al-Adha',
};

/** No time may start after 24:00, so a night's shift is written on the next day, with this mark. */
export const OSM_NIGHT = ' open "night"';
