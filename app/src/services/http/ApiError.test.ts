import {expect, test} from '@jest/globals';
import {AxiosError} from 'axios';
import {toApiError} from './ApiError';

const answered = (status, data, headers = {}) =>
  toApiError(
    new AxiosError('', '', undefined, null, {
      status,
      data,
      headers,
      config: {},
    }),
  );

test.each([
  [502, 'server_down'],
  [504, 'server_down'],
  [511, 'network'],
  [403, 'network'],
])('a %i page that is not ours leaves the outcome open', (status, code) => {
  expect(answered(status, '<html>')).toMatchObject({
    code,
    outcomeUnknown: true,
    retryable: true,
  });
});

test.each([
  [409, 'over_limit', false],
  [502, 'gateway_unavailable', false],
  [503, 'unavailable', true],
])('our %i %s says whether anything may be stored', (status, code, unknown) => {
  expect(answered(status, {error: {code}}).outcomeUnknown).toBe(unknown);
});

test('a refusal keeps the wait that the server asked for', () => {
  expect(
    answered(429, {error: {code: 'rate_limited'}}, {'retry-after': '90'})
      .retryAfter,
  ).toBe(90);
});
