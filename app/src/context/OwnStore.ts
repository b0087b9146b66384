import type {Store} from '@credit-book/core';
import {requiredContext} from './requiredContext';

/** The store of the owner's screens, which open only once there is one. */
export const [OwnStoreContext, useOwnStore] =
  requiredContext<Store>('The user’s store');
