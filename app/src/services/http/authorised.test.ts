import {beforeEach, expect, jest, test} from '@jest/globals';
import {
  eraseCredentials,
  readCredentials,
  saveCredentials,
} from '../credentials';
import {ApiError} from './ApiError';
import {authorised} from './authorised';

const sara = {
  server: 'https://book.example',
  userId: 'sara',
  accessToken: 'old',
  refreshToken: 'r1',
};
const refused = new ApiError('unauthorized', 401);

function client(
  refresh = async () => ({accessToken: 'new', refreshToken: 'r2'}),
) {
  const onRefresh = jest.fn(refresh);
  const onEnded = jest.fn();
  const transport = async ({url, headers}) => {
    if (url === '/auth/refresh') return onRefresh();
    if (headers.Authorization === 'Bearer old') throw refused;
    return headers.Authorization;
  };
  return {...authorised(transport, sara, onEnded), onRefresh, onEnded};
}

beforeEach(() => saveCredentials(sara));

test('five requests that get 401 together cause one refresh', async () => {
  const {send, onRefresh} = client();
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => send({url: '/me'})),
  );
  expect(replies).toEqual(Array(5).fill('Bearer new'));
  expect(onRefresh).toHaveBeenCalledTimes(1);
  expect(await readCredentials()).toMatchObject({refreshToken: 'r2'});
});

test('two tabs share one refresh', async () => {
  const tabs = [client(), client()];
  await Promise.all(tabs.map(tab => tab.send({url: '/me'})));
  expect(tabs.map(tab => tab.onRefresh.mock.calls.length).sort()).toEqual([
    0, 1,
  ]);
});

test('a refresh lost on the network signs nobody out, and is tried again', async () => {
  const {send, onRefresh, onEnded} = client();
  onRefresh.mockRejectedValueOnce(new ApiError('network'));
  await expect(send({url: '/me'})).rejects.toMatchObject({code: 'network'});
  expect(await send({url: '/me'})).toBe('Bearer new');
  expect(onEnded).not.toHaveBeenCalled();
});

test('a refused refresh ends the session', async () => {
  const {send, onEnded} = client(() => Promise.reject(refused));
  await expect(send({url: '/me'})).rejects.toBe(refused);
  expect(onEnded).toHaveBeenCalled();
});

test('a request is never sent with the next user’s tokens', async () => {
  const {send, onRefresh} = client();
  await saveCredentials({...sara, userId: 'omar', accessToken: 'omar'});
  await expect(send({url: '/entries'})).rejects.toMatchObject({
    code: 'unauthorized',
  });
  expect(onRefresh).not.toHaveBeenCalled();
});

test('a sign-out during a refresh stays a sign-out', async () => {
  const {send} = client(async () => {
    await eraseCredentials();
    return {accessToken: 'new', refreshToken: 'r2'};
  });
  await expect(send({url: '/me'})).rejects.toMatchObject({
    code: 'unauthorized',
  });
  expect(await readCredentials()).toBeNull();
});

test('another tab’s token that has expired too signs nobody out', async () => {
  const onEnded = jest.fn();
  const transport = async ({url, headers}) => {
    if (url === '/auth/refresh')
      return {accessToken: 'new', refreshToken: 'r3'};
    if (headers.Authorization !== 'Bearer new') throw refused;
    return 'served';
  };
  const {send} = authorised(transport, sara, onEnded);
  await saveCredentials({
    ...sara,
    accessToken: 'yesterday',
    refreshToken: 'r2',
  });
  expect(await send({url: '/me'})).toBe('served');
  expect(onEnded).not.toHaveBeenCalled();
});

test('a 401 straight after a refresh ends the session', async () => {
  const {send, onRefresh, onEnded} = client(async () => ({
    accessToken: 'old',
    refreshToken: 'r2',
  }));
  await expect(send({url: '/me'})).rejects.toBe(refused);
  expect(onRefresh).toHaveBeenCalledTimes(1);
  expect(onEnded).toHaveBeenCalled();
});
