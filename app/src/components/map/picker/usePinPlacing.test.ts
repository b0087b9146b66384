import {expect, jest, test} from '@jest/globals';
import {act, renderHook} from '@testing-library/react-native';
import {currentPosition} from '@/services/device/position';
import {usePinPlacing} from './usePinPlacing';

jest.mock('@/services/device/position', () => ({
  currentPosition: jest.fn(),
}));
jest.mock('@/context/Localisation', () => ({
  useLocalisation: () => ({timeZone: 'Asia/Bahrain', region: 'US'}),
}));

const DOOR = {lat: 26.2312, lng: 50.5768};
const JUFFAIR = {lat: 26.213, lng: 50.606, kind: 'area'};
const start = () => renderHook(() => usePinPlacing(undefined, null)).result;

test('neither the opening view nor a jump to an area places a pin', () => {
  const placing = start();
  expect(placing.current.frame.centre.lng).toBeCloseTo(50.56);
  expect(currentPosition).not.toHaveBeenCalled();
  act(() => placing.current.visit(JUFFAIR));
  expect(placing.current).toMatchObject({
    pin: null,
    changed: false,
    frame: {centre: JUFFAIR},
  });
});

test('undoing the first pin leaves none', () => {
  const placing = start();
  act(() => placing.current.placeByHand(DOOR, 17));
  act(() => placing.current.undo());
  expect(placing.current.pin).toBeNull();
});

test('undoing a jump returns to the pin without moving it', () => {
  const placing = start();
  act(() => placing.current.placeAt(DOOR));
  act(() => placing.current.visit(JUFFAIR));
  act(() => placing.current.undo());
  expect(placing.current).toMatchObject({
    pin: DOOR,
    visiting: null,
    frame: {centre: DOOR},
  });
});

test('a position that comes late does not move a pin placed meanwhile', async () => {
  let arrive;
  jest
    .mocked(currentPosition)
    .mockReturnValue(new Promise(done => (arrive = done)));
  const placing = start();
  act(() => void placing.current.locate());
  act(() => placing.current.placeByHand(DOOR, 17));
  await act(async () => arrive({status: 'found', ...JUFFAIR, accuracy: 900}));
  expect(placing.current).toMatchObject({pin: DOOR, locating: 'idle'});
});

test('a timeout is told and keeps the pin', async () => {
  jest.mocked(currentPosition).mockResolvedValue({status: 'timeout'});
  const placing = start();
  act(() => placing.current.placeAt(DOOR));
  await act(() => placing.current.locate());
  expect(placing.current).toMatchObject({pin: DOOR, locating: 'timeout'});
});
