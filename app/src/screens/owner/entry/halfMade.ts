import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSession} from '@/context/Session';
import {cacheShelf} from '@/services/shelves';
import type {HalfMade} from './movement';

// Android may end the app while the camera is in front of it.

const keyOf = (scope: string): string => `${scope}/half-made-entry`;

/** Null drops it. It is no saved entry, so it goes at sign-out, and a failure stops nothing. */
export function useHalfMadeKeeper(): (entry: HalfMade | null) => void {
  const key = keyOf(useSession().scope);
  return entry =>
    void (entry ? cacheShelf.write(key, entry) : cacheShelf.remove(key)).catch(
      () => {},
    );
}

/** Opens the form that the app was ended on, once. */
export function useHalfMadeResumed(): void {
  const navigation = useNavigation();
  const key = keyOf(useSession().scope);
  useEffect(() => {
    async function resume(): Promise<void> {
      const resumed = await cacheShelf.read<HalfMade>(key);
      if (!resumed) return;
      const {accountId, quick, movement} = resumed;
      if (!quick) navigation.navigate('Ledger', {accountId});
      navigation.navigate('RecordEntry', {
        accountId,
        quick,
        type: movement.type,
        resumed,
      });
      await cacheShelf.remove(key);
    }
    resume().catch(() => {});
  }, [navigation, key]);
}
