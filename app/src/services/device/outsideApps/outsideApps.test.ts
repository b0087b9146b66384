import {afterEach, beforeEach, expect, jest, test} from '@jest/globals';
import {Linking} from 'react-native';
import {backToIos, onAndroid} from '../testing/phone';
import {callPhone, openDirections} from '.';

const shop = {lat: 29.3375, lng: 48.0756};
const openURL = jest.mocked(Linking.openURL);

beforeEach(() => void openURL.mockResolvedValue(true));
afterEach(backToIos);

test.each([
  [false, 'https://maps.apple.com/?daddr=29.337500,48.075600'],
  [true, 'comgooglemaps://?daddr=29.337500,48.075600'],
])('on iOS, with Google Maps installed: %s', async (installed, url) => {
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(installed);
  expect(await openDirections(shop, 'Bakery')).toBe(true);
  expect(openURL).toHaveBeenCalledWith(url);
});

test("on Android, a shop's name stays a label", async () => {
  onAndroid();
  await openDirections(shop, 'A&B (2) #1');
  expect(openURL).toHaveBeenCalledWith(
    'geo:29.337500,48.075600?q=29.337500,48.075600(A%26B%202%20%231)',
  );
});

test('dials, and says when nothing can', async () => {
  expect(await callPhone('+96550000001')).toBe(true);
  expect(openURL).toHaveBeenCalledWith('tel:+96550000001');
  openURL.mockRejectedValueOnce(new Error('No Activity found'));
  expect(await callPhone('+96550000001')).toBe(false);
});
