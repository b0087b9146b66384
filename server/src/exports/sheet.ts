/** An `amount` is in fils, a `day` is `YYYY-MM-DD`, a `moment` adds ` HH:MM`, and a `phone` is in E.164. */
export type ColumnType =
  'text' | 'phone' | 'amount' | 'count' | 'day' | 'moment';

export type Cell = string | number | null;

export interface Column {
  heading: string;
  type: ColumnType;
  /** In characters. */
  width: number;
}

/** A table, in whichever format it is written. */
export interface Sheet {
  name: string;
  rightToLeft: boolean;
  columns: Column[];
  /** Its rows, a few at a time. */
  pages: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

export type SheetWriter = (sheet: Sheet) => AsyncIterable<string | Uint8Array>;
