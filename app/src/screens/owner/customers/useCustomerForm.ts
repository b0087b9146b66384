import {
  formatPhone,
  HOMELANDS,
  nameField,
  orBlank,
  phoneField,
  plainTyping,
  typedAmount,
  typedDueDay,
  type Account,
} from '@credit-book/core';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import * as z from 'zod';
import {useLocalisation} from '@/context/Localisation';
import {useOwnStore} from '@/context/OwnStore';
import {useRepository} from '@/context/Session';
import {useCheckedForm, type CheckedForm} from '@/hooks/forms/useCheckedForm';
import {useEditor, type Editor} from '@/hooks/forms/useEditor';
import {keepAccounts} from '@/services/queries/customers';

type Terms = Pick<Account, 'name' | 'phone' | 'creditLimit' | 'dueDay'>;

export type CustomerForm = CheckedForm<Record<keyof Terms, string>, Terms>;

/** Starts from an account, or for a new customer from the store's defaults. */
export function useCustomerForm(account?: Account): CustomerForm {
  const store = useOwnStore();
  const {decimalMark, format} = useLocalisation();
  return useCheckedForm(
    z.object({
      name: nameField,
      phone: orBlank(phoneField(HOMELANDS[store.currency].country)),
      creditLimit: typedAmount(decimalMark),
      dueDay: typedDueDay,
    }),
    {
      name: account?.name ?? '',
      phone: account?.phone ? plainTyping(formatPhone(account.phone)) : '',
      creditLimit: format.amount(
        account?.creditLimit ?? store.defaultCreditLimit,
      ),
      dueDay: format.number(account?.dueDay ?? store.defaultDueDay),
    },
  );
}

/** Opens one account however often it is saved, and calls `goOn` once that holds what the form shows. */
export function useNewCustomer(
  form: CustomerForm,
  goOn: (accountId: string) => void,
): Editor {
  const queries = useQueryClient();
  const {openAccount, changeAccount} = useRepository();
  const [id] = useState(() => uuid());
  return useEditor(form, {
    subject: `account/${id}`,
    base: null,
    changed: form.formState.isDirty,
    changeFrom: terms => terms,
    async send(terms, earlier) {
      const opened = await openAccount({id, ...terms});
      keepAccounts(
        queries,
        earlier.length > 0
          ? await changeAccount(id, {...terms, ifCurrent: opened.revision})
          : opened,
      );
      return true;
    },
    goOn: () => goOn(id),
  });
}
