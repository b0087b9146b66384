import {
  moveWording,
  summariseChanges,
  toFils,
  type ChangeLine,
  type ChangesSummary,
  type Fils,
  type ShopAccount,
} from '@credit-book/core';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '@/context/Localisation';
import type {Format} from '@/i18n/format';

type Changed = Pick<ShopAccount, 'changes' | 'balance' | 'currency' | 'asOf'>;

const MOST_IN_A_ROW = 2;

export interface ChangeWords {
  /** For a row: the change, or how many and what they come to. */
  brief(account: Changed): string | null;
  /** A line for each change, and what several come to. */
  full(account: Changed): {lines: string[]; total: string | null};
}

export function changeWords(t: TFunction, format: Format): ChangeWords {
  function say(line: ChangeLine, {currency}: Changed): string {
    const money = (amount: string | Fils): string =>
      format.money(amount, currency);
    switch (line.kind) {
      case 'added':
        return t(`shops.news.added.${line.type}`, {
          count: line.count,
          amount: money(line.amount),
        });
      case 'limit':
        return t('shops.news.limit', {
          from: format.amount(line.from),
          to: money(line.to),
        });
      case 'dueDay':
        return t('shops.news.dueDay', {from: line.from, to: line.to});
      case 'earlier':
        return t('shops.news.earlier', {n: line.count});
      case 'answer':
        return t(`shops.news.answer.${line.outcome}`);
      case 'untold':
        return t(`shops.news.untold.${line.about}`);
      default:
        return t(`shops.news.${line.kind}`, {
          kind: t(`book.${line.type}`),
          from: format.amount(line.from),
          to: money(line.to),
        });
    }
  }

  function total(
    {lines, count, move}: ChangesSummary,
    {balance, currency}: Changed,
  ): string | null {
    if (lines.length < 2 || move === null) return null;
    const changes = t('shops.news.changes', {count});
    return t(`shops.news.${moveWording(move, toFils(balance))}`, {
      changes,
      amount: format.money(move, currency),
    });
  }

  return {
    brief(account) {
      const summary = summariseChanges(account.changes);
      const lines = summary.lines.map(line => say(line, account));
      const shown = lines.slice(0, MOST_IN_A_ROW).join('\n');
      return total(summary, account) ?? (shown || null);
    },
    full(account) {
      const summary = summariseChanges(account.changes);
      return {
        lines: summary.lines.map(line =>
          'day' in line && line.day && line.day !== account.asOf
            ? `${say(line, account)} (${format.day(line.day, account.asOf)})`
            : say(line, account),
        ),
        total: total(summary, account),
      };
    },
  };
}

export function useChangeWords(): ChangeWords {
  const {t} = useTranslation();
  const format = useFormat();
  return useMemo(() => changeWords(t, format), [t, format]);
}
