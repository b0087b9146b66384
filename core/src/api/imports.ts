import * as z from 'zod';
import {privateNoteField} from './accounts';
import type {FieldCode} from './errors';
import {
  amountField,
  dayField,
  dueDayField,
  idField,
  localPhone,
  nameField,
  parsedBy,
} from './fields';
import {amount, day, id, instant} from './replyFields';

const MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  bytes: 5 * MB,
  rows: 20_000,
  /** What a workbook may unpack to. */
  unpackedBytes: 64 * MB,
  columns: 100,
} as const;

/** What is known of a customer who is brought in. */
export const IMPORT_FIELDS = [
  'name',
  'phone',
  'balance',
  'since',
  'creditLimit',
  'dueDay',
  'privateNote',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** `fils` ends `balance`, `credit` is taken from it, `side` says which way it runs, and `lastName` follows `name`. */
export const IMPORT_COLUMNS = [
  ...IMPORT_FIELDS,
  'fils',
  'credit',
  'side',
  'lastName',
] as const;
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

/** Where each column is, counted from 0. */
const columnPlaces = z.partialRecord(
  z.enum(IMPORT_COLUMNS),
  z.int().min(0).max(IMPORT_LIMITS.columns),
);
export type ColumnPlaces = z.infer<typeof columnPlaces>;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The multipart fields that may come with a file. */
export const previewOptions = z.object({
  sheet: z.string().optional(),
  columns: parsedBy<unknown>(json => {
    try {
      return {ok: true, value: JSON.parse(json)};
    } catch {
      return {ok: false, reason: 'invalid'};
    }
  })
    .pipe(columnPlaces)
    .optional(),
  decimalMark: z.enum(['.', ',']).optional(),
  dateOrder: z.string().toLowerCase().pipe(z.enum(DATE_ORDERS)).optional(),
  encoding: z.string().optional(),
});
export type PreviewOptions = z.output<typeof previewOptions>;
export type PreviewOption = keyof PreviewOptions;

export type RowProblem =
  | FieldCode
  | 'not_a_date'
  /** A spreadsheet shortened a phone to the likes of 9.655E+10. */
  | 'digits_lost'
  /** The file was saved in an encoding that has no Arabic. */
  | 'text_lost'
  /** The row has more cells than the headings, so some may have slipped. */
  | 'extra_cells';

const byField = <Value extends string>(): z.ZodType<
  Partial<Record<ImportField, Value>>
> => z.record(z.string(), z.string()) as never;

const importRow = z.object({
  /** As a spreadsheet numbers it. */
  line: z.int(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  /** Negative for a customer in credit. */
  balance: amount.nullable(),
  since: day.nullable(),
  creditLimit: amount.nullable(),
  dueDay: z.int().nullable(),
  privateNote: z.string().nullable(),
  existingId: id.nullable(),
  problems: byField<RowProblem>(),
  /** What the file has in each field that could not be read. */
  written: byField<string>().optional(),
});
export type ImportRow = z.infer<typeof importRow>;

const option = previewOptions.keyof();

const importQuestion = z.object({
  option,
  /** A piece of the file that has two readings. */
  example: z.string(),
  /** Each value of the option, with the amount, date or text that it gives. */
  answers: z.array(z.object({value: z.string(), reading: z.string()})),
});
export type ImportQuestion = z.infer<typeof importQuestion>;

export const previewReply = z.object({
  rows: z.array(importRow),
  needs: z.array(option),
  questions: z.array(importQuestion),
  /** The sheet's columns in order, and what each was read as. */
  columns: z.array(
    z.object({
      heading: z.string(),
      example: z.string(),
      readAs: z.enum(IMPORT_COLUMNS).nullable(),
    }),
  ),
});
export type ImportPreview = z.infer<typeof previewReply>;

/** A row of a preview is one of these, once it has no problems. */
export const importedCustomer = z.object({
  name: nameField,
  phone: localPhone.nullish(),
  balance: z
    .string()
    .regex(/^-?\d{1,9}(\.\d{1,3})?$/, 'not_an_amount')
    .nullish(),
  since: dayField.nullish(),
  creditLimit: amountField.nullish(),
  dueDay: dueDayField.nullish(),
  privateNote: privateNoteField.nullish(),
  problems: z.strictObject({}).nullish(),
});

/** The rows are checked a few at a time, by `importedCustomer`. */
export const importRequest = z.object({
  id: idField,
  rows: z.array(z.unknown()).min(1, 'required'),
});

export const importReply = z.object({
  id,
  created: z.int(),
  skipped: z.int(),
  /** The sum of the opening balances. */
  total: amount,
  /** How many of `created` are in the book so far. */
  added: z.int(),
  state: z.enum(['adding', 'done', 'undoing', 'undone']),
  createdAt: instant,
});
export type Import = z.infer<typeof importReply>;
