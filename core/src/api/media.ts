import * as z from 'zod';

export const mediaQuery = z.object({
  size: z.enum(['full', 'thumb']).default('full'),
});
export type MediaSize = z.output<typeof mediaQuery>['size'];

export const mediaReply = z.object({key: z.string()});
