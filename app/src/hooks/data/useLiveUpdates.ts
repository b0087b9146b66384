import {useEffect} from 'react';
import {useSession} from '@/context/Session';
import {followBook} from '@/services/liveUpdates';
import {cacheFollower} from '@/services/queries/events';
import {forgetLostLedgers} from '@/services/queries/forgetLedgers';
import {keepLedgersSaved} from '@/services/queries/ledgerCopies';

/** Keeps whatever is on screen, and the saved book, current for as long as the session lasts. */
export function useLiveUpdates(): void {
  const {repository, cache} = useSession();
  useEffect(() => forgetLostLedgers(cache), [cache]);
  useEffect(() => keepLedgersSaved(cache, repository), [cache, repository]);
  useEffect(
    () => followBook(repository, cacheFollower(cache.queries, repository)),
    [repository, cache],
  );
}
