import {customers} from './customers';
import {entry} from './entry';
import {importing} from './importing';
import {ledger} from './ledger';
import {outbox} from './outbox';

export const owner = {
  ...customers,
  ...entry,
  ...importing,
  ...ledger,
  ...outbox,
};
