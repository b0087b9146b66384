import * as z from 'zod';
import {accountReply} from './accounts';
import {entryReply} from './entries';
import {amount, id} from './replyFields';
import {publicStoreReply} from './stores';
import {NEWS_KINDS, PAY_MODES} from './vocabulary';

/** Clears an account's `news`, unless it has changed again since that revision. */
export const seenRequest = z.object({revision: z.int32().min(0)});

/** One row of a customer's list. */
export const shopAccountReply = accountReply.extend({
  /** A closed store has its currency and zone; the rest is blank. */
  store: publicStoreReply.extend({
    payMode: z.enum(PAY_MODES),
    closed: z.boolean(),
  }),
  /** The newest entry that counts in the balance. */
  lastEntry: entryReply.nullable(),
  news: z.array(z.enum(NEWS_KINDS)),
  openPayment: z.object({id, amount}).nullable(),
});
export type ShopAccount = z.infer<typeof shopAccountReply>;
