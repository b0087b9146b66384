import type {Account, ErrorBody, LinkRequest} from '@credit-book/core';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useRepository} from '@/context/Session';
import {ApiError, failedWith} from '@/services/http/ApiError';
import {keepAccounts} from '@/services/queries/customers';

export interface Linking {
  scanned(text: string): void;
  busy: boolean;
  /** The customer that the scanned person may be. */
  question: ErrorBody['error']['link'];
  answer(same: boolean): void;
  failure: unknown;
  reset(): void;
}

/** Links a scanned person to the given account, or else to their own, which is opened if need be. */
export function useLinking(
  accountId: string | undefined,
  onLinked: (account: Account) => unknown,
): Linking {
  const queries = useQueryClient();
  const repository = useRepository();
  const {mutate, isPending, error, variables, reset} = useMutation({
    mutationFn: (request: LinkRequest) =>
      repository.link(request).catch(refusal => {
        // Any QR code can come before the camera, however long or odd its text.
        throw failedWith(refusal, 'invalid_request')
          ? new ApiError('code_not_recognised', 404)
          : refusal;
      }),
    onSuccess: account => keepAccounts(queries, account),
  });
  const send = (request: LinkRequest): void =>
    mutate(request, {onSuccess: onLinked});
  const question = failedWith(error, 'confirm_link')
    ? error.details.link
    : undefined;

  return {
    scanned(text) {
      if (!isPending && !question) send({qrToken: text.trim(), accountId});
    },
    busy: isPending,
    question,
    answer(same) {
      if (!variables) return;
      send({
        qrToken: variables.qrToken,
        accountId: same ? question?.accountId : undefined,
        confirm: same,
      });
    },
    failure: question ? null : error,
    reset,
  };
}
