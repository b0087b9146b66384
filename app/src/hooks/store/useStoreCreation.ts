import type {StoreRequest} from '@credit-book/core';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../context/Prompts';
import {useRepository} from '../../context/Session';
import {failedWith} from '../../services/http/ApiError';
import {useDraftWriter} from './useStoreDrafts';
import {useShowStore} from './useStoreSave';

/** Saves a first store. One that exists already, after a lost reply or from another device, is opened and never overwritten. */
export function useStoreCreation(): (store: StoreRequest) => Promise<void> {
  const {t} = useTranslation();
  const {saveStore, ownStore} = useRepository();
  const toast = useToast();
  const write = useDraftWriter();
  const show = useShowStore();

  return async request => {
    let message = t('store.setup.ready');
    const store = await saveStore({...request, version: 0}).catch(
      async error => {
        const existing =
          failedWith(error, 'stale_version') && (await ownStore());
        if (!existing) throw error;
        message = t('store.setup.exists');
        return existing;
      },
    );
    for (const name of ['setupShop', 'setupPlace', 'setupTerms'] as const)
      await write(name, null);
    await show(store);
    toast(message);
  };
}
