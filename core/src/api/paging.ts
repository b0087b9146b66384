import * as z from 'zod';
import {PAGE} from './vocabulary';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(PAGE.most).default(PAGE.usual),
});
