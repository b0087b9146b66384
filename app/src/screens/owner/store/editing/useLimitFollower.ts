import {
  limitIn,
  parseAmount,
  PROPOSED_LIMITS,
  type Currency,
} from '@credit-book/core';
import {useRef} from 'react';
import {useLocalisation} from '@/context/Localisation';

interface TypedLimit {
  currency: Currency | null;
  defaultCreditLimit: string;
}

/** Gives the limit's text for a newly chosen currency. It works from what the owner last typed, so going back restores that. */
export function useLimitFollower(): (
  shown: TypedLimit,
  to: Currency,
) => string {
  const {format, decimalMark} = useLocalisation();
  const last = useRef<{typed: TypedLimit; proposed: string}>(null);
  return (shown, to) => {
    const {currency, defaultCreditLimit} =
      last.current?.proposed === shown.defaultCreditLimit
        ? last.current.typed
        : shown;
    const limit = parseAmount(defaultCreditLimit, decimalMark);
    const converted =
      limit.ok && format.amount(limitIn(to, limit.value, currency ?? to));
    const proposed =
      currency === to
        ? defaultCreditLimit
        : converted || format.amount(PROPOSED_LIMITS[to]);
    last.current = {typed: {currency, defaultCreditLimit}, proposed};
    return proposed;
  };
}
