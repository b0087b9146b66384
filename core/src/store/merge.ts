import {
  clashesWith,
  editOf,
  isEdited,
  sameValue,
  type Edit,
} from '../edits/edit';
import {distanceMetres} from '../geo/point';
import {
  byDate,
  MONDAY_FIRST,
  shareDates,
  weekOf,
  type Hours,
  type SpecialHours,
  type Weekday,
} from '../hours/hours';
import {readHours} from '../hours/readHours';
import {writeHours} from '../hours/writeHours';
import {laterDay} from '../time/days';
import {ALL_PARTS, partsOf, type StoreDetails, type StorePart} from './details';

type Dates = Pick<SpecialHours, 'from' | 'to'>;

/** Something that two devices both changed, and differently. */
export interface Clash {
  /** The same for as long as the other device's version is. */
  id: string;
  part: StorePart;
  /** Of the hours, only these weekdays, which agree with each other on both sides. */
  days?: Weekday[];
  /** Of the hours, only the special ones between these dates. */
  dates?: Dates;
}

export interface Merge {
  merged: StoreDetails;
  clashes: Clash[];
}

/** Notes a clash, and says whether my version of it stays. */
type KeepsMine = (clash: Omit<Clash, 'id'>, theirs: unknown) => boolean;

/** Between two distant pins these are asked too, or one country's zone could end up with the other's pin. */
const FOLLOW_THE_PIN: StorePart[] = ['timeZone', 'limit'];
const DISTANT_METRES = 20_000;

/** Joins my edit with what is stored now. In a clash mine stays, unless its id is among the `yielded`. */
export function mergeSaves(
  edit: Edit<StoreDetails>,
  theirs: StoreDetails,
  yielded: readonly string[] = [],
): Merge {
  const clashes: Clash[] = [];
  const keepsMine: KeepsMine = (clash, theirValue) => {
    const id = JSON.stringify([clash, theirValue]);
    if (!clashes.some(known => known.id === id)) clashes.push({...clash, id});
    return !yielded.includes(id);
  };

  function mergePart(part: StorePart): Partial<StoreDetails> {
    const own = editOf(edit, store => partsOf(store, [part]));
    const other = partsOf(theirs, [part]);
    const followsThePin =
      FOLLOW_THE_PIN.includes(part) &&
      !sameValue(own.mine, other) &&
      clashes.some(clash => clash.part === 'pin') &&
      distanceMetres(edit.mine, theirs) > DISTANT_METRES;
    if (!followsThePin && !clashesWith(own, other))
      return isEdited(own) ? own.mine : other;
    const hours = part === 'hours' && mergeHours(edit, theirs, keepsMine);
    if (hours) return {hours: writeHours(hours)};
    return keepsMine({part}, other) ? own.mine : other;
  }

  return {merged: Object.assign({}, ...ALL_PARTS.map(mergePart)), clashes};
}

/** Day by day. Null if any version has no days to compare. */
function mergeHours(
  stores: Edit<StoreDetails>,
  theirStore: StoreDetails,
  keepsMine: KeepsMine,
): Hours | null {
  const read = editOf(stores, store => readHours(store.hours));
  const theirs = readHours(theirStore.hours);
  const versions = [read.base, read.mine, ...read.tries, theirs];
  if (!theirs || !versions.every(hours => hours !== null)) return null;
  const edit = read as Edit<Hours>;

  const merge = <Piece>(
    piece: (hours: Hours) => Piece,
    where: Pick<Clash, 'days' | 'dates'>,
  ): Piece => {
    const own = editOf(edit, piece);
    const mineStays = clashesWith(own, piece(theirs))
      ? keepsMine({part: 'hours', ...where}, piece(theirs))
      : isEdited(own);
    return mineStays ? own.mine : piece(theirs);
  };
  const clashing = MONDAY_FIRST.filter(day =>
    clashesWith(
      editOf(edit, ({week}) => week[day]),
      theirs.week[day],
    ),
  );
  const alike = (day: Weekday): Weekday[] =>
    clashing.filter(other =>
      [edit.mine, theirs].every(({week}) => sameValue(week[other], week[day])),
    );

  return {
    week: weekOf(day => merge(({week}) => week[day], {days: alike(day)})),
    special: stretches(versions.flatMap(({special}) => special)).flatMap(
      dates =>
        merge(({special}) => special.filter(one => shareDates(one, dates)), {
          dates,
        }),
    ),
  };
}

/** Special hours that share a date are versions of one thing. */
function stretches(special: readonly SpecialHours[]): Dates[] {
  const joined: Dates[] = [];
  for (const {from, to} of byDate(special)) {
    const last = joined[joined.length - 1];
    if (last && from <= last.to) last.to = laterDay(last.to, to);
    else joined.push({from, to});
  }
  return joined;
}

/** Whether the store already is as the edit would leave it. */
export function isStored(
  edit: Edit<StoreDetails>,
  store: StoreDetails,
): boolean {
  return sameValue(mergeSaves(edit, store).merged, partsOf(store, ALL_PARTS));
}
