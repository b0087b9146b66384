import {StartupError} from '../errors';
import {ASK_FOR_MS} from '../payments/course';
import type {Settings} from '../settings';
import {readBook, withDatabase} from './storage';

/** Ends a payment whose provider can no longer answer. The server itself never gives up on silence. */
export async function giveUpPayment(
  settings: Settings,
  id: string,
): Promise<void> {
  // Refuses a place that holds no book of this format and secret.
  await readBook(settings, async () => {});
  const ended = await withDatabase(settings, book =>
    book.transaction(tx =>
      tx.once(db =>
        db
          .updateTable('payments')
          .set({stage: 'unconfirmed', askAt: null, secretKey: null})
          .where('id', '=', id)
          .where('stage', '=', 'pending')
          .where('createdAt', '<=', Date.now() - ASK_FOR_MS)
          .returning('id'),
      ),
    ),
  );
  if (ended.length === 0) {
    throw new StartupError(
      'No payment with that id has been waiting for 7 days. Nothing was changed.',
    );
  }
}
