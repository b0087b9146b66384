import {expect, test} from 'vitest';
import {testServer} from '../testing/testServer';

test('a position a hair from zero finds and is found like any other', async () => {
  const server = await testServer();
  const hairs = [0, 1e-200, -1e-160, Number.MIN_VALUE];
  for (const hair of hairs) {
    await (
      await server.person()
    ).saveStore({lat: hair, lng: -hair, timeZone: 'Asia/Kuwait'});
  }
  const seeker = await server.person();
  for (const hair of ['0', `0.${'0'.repeat(199)}1`, '0.01']) {
    expect(
      await seeker.list(`/stores/nearby?lat=${hair}&lng=${hair}&limit=1`),
    ).toHaveLength(hairs.length);
  }
});

test.each([
  [90, 180],
  [-90, -180],
  [89.99, Number.MIN_VALUE],
])('a store at %d, %d is found from there', async (lat, lng) => {
  const owner = await (await testServer()).person();
  await owner.saveStore({lat, lng, timeZone: 'Asia/Kuwait'});
  expect(
    await owner.list(`/stores/nearby?lat=${lat}&lng=${Math.round(lng)}`),
  ).toHaveLength(1);
});
