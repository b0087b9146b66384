import {afterEach, beforeEach, expect, jest, test} from '@jest/globals';
import {AppState} from 'react-native';
import {followBook} from './liveUpdates';

let streams;
let follower;
let stop;
const stateListeners = new Set();

const last = () => streams.at(-1);
const openStreams = () => streams.filter(stream => !stream.closed).length;

function moveTo(state) {
  AppState.currentState = state;
  stateListeners.forEach(listener => listener(state));
}

/** Drops the stream, and returns the wait before the next. */
function drop() {
  const droppedAt = Date.now();
  last().onClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    stateListeners.add(listener);
    return {remove: () => stateListeners.delete(listener)};
  });
  moveTo('active');
  streams = [];
  follower = {onEvent: jest.fn(), onGap: jest.fn()};
  const watch = watcher => {
    const stream = {...watcher, closed: false};
    streams.push(stream);
    return () => (stream.closed = true);
  };
  stop = followBook({watch}, follower);
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('fetches when the stream opens, and passes its events on', () => {
  last().onOpen();
  last().onEvent({storeId: 'a'});
  expect(follower.onGap).toHaveBeenCalledTimes(1);
  expect(follower.onEvent.mock.calls).toEqual([[{storeId: 'a'}]]);
});

test('backs off up to half a minute, fetching meanwhile from the second failure on', () => {
  expect(Array.from({length: 7}, drop)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
  expect(follower.onGap).toHaveBeenCalledTimes(6);
  expect(openStreams()).toBe(1);
});

test('backs off from a stream that opens and drops, until one lasts', () => {
  const waits = [0, 0, 0, 10_000].map(lasting => {
    last().onOpen();
    jest.advanceTimersByTime(lasting);
    return drop();
  });
  expect(waits).toEqual([1000, 2000, 4000, 1000]);
});

test('lets go in the background, and fetches at once on return', () => {
  last().onClose();
  moveTo('background');
  jest.advanceTimersByTime(60_000);
  expect(openStreams()).toBe(0);

  moveTo('active');
  expect(openStreams()).toBe(1);
  expect(follower.onGap).toHaveBeenCalledTimes(1);
});

test('ends with the session, even if a close is reported afterwards', () => {
  stop();
  last().onClose();
  moveTo('active');
  jest.advanceTimersByTime(60_000);
  expect(streams).toEqual([expect.objectContaining({closed: true})]);
});
