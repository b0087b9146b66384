import * as z from 'zod';
import type {Day} from '../time/days';
import {dayField} from './fields';

export const EXPORT_SUBJECTS = ['customers', 'entries'] as const;
export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_TYPES: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** A workbook is built whole in memory. CSV has no limit. */
export const XLSX_ROWS = 20_000;

export const exportQuery = z
  .object({
    what: z.enum(EXPORT_SUBJECTS),
    format: z.enum(EXPORT_FORMATS),
    /** The period is for entries. Customers are always as they stand today. */
    from: dayField.optional(),
    to: dayField.optional(),
    lang: z.enum(['ar', 'en']).default('en'),
  })
  .refine(({from, to}) => !from || !to || from <= to, {
    path: ['to'],
    error: 'invalid',
  });
export type ExportRequest = z.output<typeof exportQuery>;

/** In ASCII, which every header, disk and messaging app keeps as it is. */
export function exportFileName(
  {what, format, from, to}: ExportRequest,
  today: Day,
): string {
  const days = what === 'entries' ? `${from ?? 'all'}_${to ?? today}` : today;
  return `${what}_${days}.${format}`;
}
