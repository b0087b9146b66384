import {
  availableCredit,
  exceedsLimit,
  toFils,
  type Account,
  type Amount,
  type EntryType,
} from '@credit-book/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/context/Localisation';
import {useConfirm} from '@/context/Prompts';

interface OverLimitQuestion {
  /** Whether an entry goes over the limit, which the owner has then agreed to. Null if they would rather not. */
  settle(type: EntryType, amount: Amount): Promise<boolean | null>;
  /** An edit is judged by the credit that there was when its charge was made, which the server tells. */
  ask(charge: Amount, availableThen?: Amount): Promise<boolean>;
}

/** `counted` is what the balance already holds of a charge that is being changed. */
export function useOverLimitQuestion(
  account: Account,
  counted: Amount = '0',
): OverLimitQuestion {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const limit = toFils(account.creditLimit);
  const balance = toFils(account.balance) - toFils(counted);
  const ask: OverLimitQuestion['ask'] = (charge, availableThen) =>
    confirm({
      title: t('owner.entry.overLimitTitle'),
      message: t(
        availableThen
          ? 'owner.entry.overLimitEditHelp'
          : 'owner.entry.overLimitHelp',
        {
          name: format.customerName(account.name, account.customerDeleted),
          available: format.money(
            availableThen ?? availableCredit(limit, balance),
            account.currency,
          ),
          amount: format.money(charge, account.currency),
        },
      ),
      confirm: t('owner.entry.overLimitConfirm'),
      danger: true,
    });
  return {
    ask,
    async settle(type, amount) {
      if (type !== 'charge' || !exceedsLimit(toFils(amount), limit, balance))
        return false;
      return (await ask(amount)) || null;
    },
  };
}
