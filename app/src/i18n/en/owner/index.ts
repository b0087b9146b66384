import {customers} from './customers';
import {entry} from './entry';
import {ledger} from './ledger';
import {outbox} from './outbox';

export const owner = {...customers, ...entry, ...ledger, ...outbox};
