import {
  formatPhone,
  HOMELANDS,
  nameField,
  orBlank,
  phoneField,
  plainTyping,
  privateNoteField,
  typedAmount,
  typedDueDay,
  type Account,
  type Amount,
} from '@credit-book/core';
import * as z from 'zod';
import {useLocalisation} from '@/context/Localisation';
import {useOwnStore} from '@/context/OwnStore';
import {useCheckedForm, type CheckedForm} from '@/hooks/forms/useCheckedForm';

type Details = Required<
  Pick<Account, 'name' | 'phone' | 'privateNote' | 'creditLimit' | 'dueDay'>
>;

/** Only a new customer has an opening balance. */
export type CustomerValues = Details & {opening: Amount | null};

export type CustomerForm = CheckedForm<
  Record<keyof CustomerValues, string>,
  CustomerValues
>;

/** What `start` leaves out is blank, or the store's default. */
export function useCustomerForm(start: Partial<Details>): CustomerForm {
  const store = useOwnStore();
  const {decimalMark, format} = useLocalisation();
  return useCheckedForm(
    z.object({
      name: nameField,
      phone: orBlank(phoneField(HOMELANDS[store.currency].country)),
      privateNote: privateNoteField,
      creditLimit: typedAmount(decimalMark),
      dueDay: typedDueDay,
      opening: orBlank(typedAmount(decimalMark)),
    }),
    {
      name: start.name ?? '',
      phone: start.phone ? plainTyping(formatPhone(start.phone)) : '',
      privateNote: start.privateNote ?? '',
      creditLimit: format.amount(start.creditLimit ?? store.defaultCreditLimit),
      dueDay: format.number(start.dueDay ?? store.defaultDueDay),
      opening: '',
    },
  );
}
