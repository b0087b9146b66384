import {
  availableCredit,
  exceedsLimit,
  toFils,
  type Account,
  type Amount,
} from '@credit-book/core';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../context/Prompts';
import {useFormat} from '../../../context/Reader';

interface OverLimitQuestion {
  isNeeded(charge: Amount): boolean;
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
  return {
    isNeeded: charge => exceedsLimit(toFils(charge), limit, balance),
    ask: (charge, availableThen) =>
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
      }),
  };
}
