import {useEffect} from 'react';
import {useSession} from '@/context/Session';
import {followBook} from '@/services/liveUpdates';
import {cacheFollower} from '@/services/queries/events';
import {forgetLostLedgers} from '@/services/queries/forgetLedgers';

/** Keeps whatever is on screen current for as long as the session lasts. */
export function useLiveUpdates(): void {
  const {repository, cache} = useSession();
  useEffect(() => forgetLostLedgers(cache), [cache]);
  useEffect(
    () => followBook(repository, cacheFollower(cache.queries, repository)),
    [repository, cache],
  );
}
