import {expect, jest, test} from '@jest/globals';
import {act, renderHook} from '@testing-library/react-native';
import {currentPosition} from '../../services/device/position';
import {usePinDraft} from './usePinDraft';

jest.mock('../../services/device/position', () => ({
  currentPosition: jest.fn(),
}));
jest.mock('../../context/Reader', () => ({
  useReader: () => ({timeZone: 'Asia/Bahrain', region: 'US'}),
}));

const DOOR = {lat: 26.2312, lng: 50.5768};
const JUFFAIR = {lat: 26.213, lng: 50.606, kind: 'area'};
const start = () => renderHook(() => usePinDraft(undefined, null)).result;

test('neither the opening view nor a jump to an area places a pin', () => {
  const draft = start();
  expect(draft.current.frame.centre.lng).toBeCloseTo(50.56);
  expect(currentPosition).not.toHaveBeenCalled();
  act(() => draft.current.visit(JUFFAIR));
  expect(draft.current).toMatchObject({
    pin: null,
    changed: false,
    frame: {centre: JUFFAIR},
  });
});

test('undoing the first pin leaves none', () => {
  const draft = start();
  act(() => draft.current.placeByHand(DOOR, 17));
  act(() => draft.current.undo());
  expect(draft.current.pin).toBeNull();
});

test('undoing a jump returns to the pin without moving it', () => {
  const draft = start();
  act(() => draft.current.placeAt(DOOR));
  act(() => draft.current.visit(JUFFAIR));
  act(() => draft.current.undo());
  expect(draft.current).toMatchObject({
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
  const draft = start();
  act(() => void draft.current.locate());
  act(() => draft.current.placeByHand(DOOR, 17));
  await act(async () => arrive({status: 'found', ...JUFFAIR, accuracy: 900}));
  expect(draft.current).toMatchObject({pin: DOOR, locating: 'idle'});
});

test('a timeout is told and keeps the pin', async () => {
  jest.mocked(currentPosition).mockResolvedValue({status: 'timeout'});
  const draft = start();
  act(() => draft.current.placeAt(DOOR));
  await act(() => draft.current.locate());
  expect(draft.current).toMatchObject({pin: DOOR, locating: 'timeout'});
});
