/* eslint-disable @react-native/no-deep-imports -- the real XMLHttpRequest is under test */
// The real react-native-sse on React Native's real XMLHttpRequest; only the native network is played.
import {afterEach, beforeEach, expect, jest, test} from '@jest/globals';
import {DeviceEventEmitter} from 'react-native';
import {MAX_STREAM_CHARS, openEventStream} from '.';
import {SILENCE_MS} from './streamWatch';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener: (name: string, listener: () => void) =>
      require('react-native').DeviceEventEmitter.addListener(name, listener),
    sendRequest: jest.fn(),
    abortRequest: jest.fn(),
  },
}));
const network = require('react-native/Libraries/Network/RCTNetworking').default;
globalThis.XMLHttpRequest =
  require('react-native/Libraries/Network/XMLHttpRequest').default;

let requestId = 0;
const emit = (name: string, ...args: unknown[]) =>
  DeviceEventEmitter.emit(name, [requestId, ...args]);
const server = {
  replies: (status: number) =>
    emit('didReceiveNetworkResponse', status, {}, null),
  sends: (text: string) =>
    emit('didReceiveNetworkIncrementalData', text, 0, -1),
  ends: (error: string | null = null) =>
    emit('didCompleteNetworkResponse', error, false),
};

function connect() {
  const heard = {onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn()};
  const close = openEventStream('https://book.test/events', 'token-1', heard);
  jest.advanceTimersByTime(0);
  return {...heard, close};
}

function connectOpen() {
  const stream = connect();
  server.replies(200);
  server.sends(': open\n\n');
  return stream;
}

/** After a long wait: what the caller was told, and that nothing reconnected. */
function expectClosed(stream: ReturnType<typeof connect>, calls: unknown[][]) {
  jest.advanceTimersByTime(10 * SILENCE_MS);
  expect(stream.onClose.mock.calls).toEqual(calls);
  expect(network.sendRequest).toHaveBeenCalledTimes(1);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  network.sendRequest.mockImplementation((...args: ((id: number) => void)[]) =>
    args[8]!(++requestId),
  );
});
afterEach(() => void jest.useRealTimers());

test('sends the token, and joins events that arrive in pieces', () => {
  const stream = connectOpen();
  server.sends('data: {"a":1}\n\ndata: {"b"');
  server.sends(':2}\n\n');
  expect(network.sendRequest.mock.calls[0][3]).toMatchObject({
    authorization: 'Bearer token-1',
  });
  expect(stream.onOpen).toHaveBeenCalledTimes(1);
  expect(stream.onMessage.mock.calls).toEqual([['{"a":1}'], ['{"b":2}']]);
});

test('heartbeats keep it open, and silence closes it', () => {
  const stream = connectOpen();
  for (let beat = 0; beat < 10; beat++) {
    jest.advanceTimersByTime(25_000);
    server.sends(': heartbeat\n\n');
  }
  expect(stream.onClose).not.toHaveBeenCalled();
  expectClosed(stream, [[null]]);
  expect(network.abortRequest).toHaveBeenCalledWith(requestId);
});

test('a server that never answers is given up', () => {
  expectClosed(connect(), [[null]]);
});

test.each([null, 'The network connection was lost.'])(
  'reports at once an end with the error %j',
  error => {
    const stream = connectOpen();
    server.ends(error);
    expect(stream.onClose).toHaveBeenCalled();
    expectClosed(stream, [[null]]);
  },
);

test("a server's retry line starts no reconnecting", () => {
  const stream = connectOpen();
  server.sends('retry: 1000\n\n');
  server.ends();
  expectClosed(stream, [[null]]);
});

test.each(['{"error":{}}', ''])('reports a 401 with the body %j', body => {
  const stream = connect();
  server.replies(401);
  if (body) server.sends(body);
  server.ends();
  expect(stream.onOpen).not.toHaveBeenCalled();
  expectClosed(stream, [[401]]);
});

test('ends a long stream, after passing on its last event', () => {
  const stream = connectOpen();
  server.sends(`: ${'x'.repeat(MAX_STREAM_CHARS)}\n\ndata: last\n\n`);
  expect(stream.onMessage).toHaveBeenCalledWith('last');
  expect(stream.onClose).toHaveBeenCalled();
  expectClosed(stream, [[null]]);
});

test('says nothing more once the caller has closed it', () => {
  const stream = connectOpen();
  stream.close();
  server.sends('data: late\n\n');
  expect(stream.onMessage).not.toHaveBeenCalled();
  expectClosed(stream, []);
});
