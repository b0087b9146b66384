import {crc32} from 'node:zlib';
import {MEDIA_LIMITS} from '@credit-book/core';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {entryFor, formWith} from '../testing/client';
import {picture} from '../testing/images';
import {testServer} from '../testing/testServer';

test('a photo comes back upright, smaller and without its metadata', async () => {
  const person = await (await testServer()).person();
  // Red at the left of the sensor, which orientation 6 shows at the top.
  const photo = await sharp(await picture(2000, 1000))
    .extend({left: 1000, background: '#ff0000'})
    .withExif({
      IFD0: {Make: 'TestCamera'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '29/1 20/1 15/1'},
    })
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  expect(photo.includes('TestCamera')).toBe(true);
  const key = await person.upload(photo);

  for (const [size, height] of [
    ['full', 1600],
    ['thumb', 256],
  ] as const) {
    const {body, headers} = await person.send<Buffer>(
      'GET',
      `/media/${key}?size=${size}`,
    );
    expect(headers.get('content-type')).toBe('image/jpeg');
    const metadata = await sharp(body).metadata();
    expect(metadata).toMatchObject({height, width: Math.round(height / 3)});
    expect([metadata.exif, metadata.orientation, metadata.xmp]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
    expect((await sharp(body).raw().toBuffer())[0]).toBeGreaterThan(240);
  }
});

test('what is too large or not an image is refused, whatever it is called', async () => {
  const person = await (await testServer()).person();
  const upload = (bytes: Buffer, field?: string) =>
    person.outcome('POST', '/media', formWith(bytes, field));
  const png = await picture();
  const vast = Buffer.from(png);
  vast.writeUInt32BE(8000, 16);
  vast.writeUInt32BE(7501, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
  const padded = (bytes: number) => Buffer.concat([png], bytes);

  expect(await upload(vast)).toBe('413 too_large');
  expect(await upload(padded(MEDIA_LIMITS.bytes + 1))).toBe('413 too_large');
  expect(await upload(padded(MEDIA_LIMITS.bytes))).toBe('201');
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [
    Buffer.from(svg),
    Buffer.from('text'),
    Buffer.alloc(0),
    png.subarray(0, png.length - 40),
  ]) {
    expect(await upload(bytes)).toBe('415 not_an_image');
  }
  expect(await upload(png, 'photo')).toBe('400 invalid_request');
  expect(await person.outcome('POST', '/media', {file: 'x'})).toBe(
    '400 invalid_request',
  );
  const broken = {
    method: 'POST',
    headers: {'content-type': 'multipart/form-data; boundary=x'},
    body: '--x\r\nbroken',
  };
  expect((await person.fetch('/media', broken)).status).toBe(400);
});

test('a photo is for the shop and its linked customer, and a logo for any user', async () => {
  const server = await testServer();
  const {owner, customer, account} = await server.shop();
  const other = await server.shop();
  const readers = [owner, customer, other.owner, other.customer, server.nobody];
  const statuses = (key: string) =>
    Promise.all(
      readers.map(
        async reader => (await reader.send('GET', `/media/${key}`)).status,
      ),
    );

  const photoKey = await owner.upload(await picture());
  expect(await statuses(photoKey)).toEqual([200, 404, 404, 404, 401]);
  const {entry} = await owner.record(account, 'charge', '1', {photoKey});
  expect(await statuses(photoKey)).toEqual([200, 200, 404, 404, 401]);
  const borrowed = entryFor(other.account, 'charge', '1', {photoKey});
  expect(await other.owner.outcome('POST', '/entries', borrowed)).toBe(
    '409 photo_missing',
  );
  await expect(other.owner.saveStore({logoKey: photoKey})).rejects.toThrow(
    'photo_missing',
  );
  await owner.call('DELETE', `/entries/${entry.id}`);
  expect(await statuses(photoKey)).toEqual([200, 200, 404, 404, 401]);

  const logoKey = await owner.upload(await picture());
  await owner.saveStore({logoKey});
  expect(await statuses(logoKey)).toEqual([200, 200, 200, 200, 401]);
});

test('an upload that nothing refers to is swept after a day', async () => {
  const server = await testServer();
  const {owner, account} = await server.shop();
  const upload = async () => owner.upload(await picture());
  const [unused, earlier, photo, logo] = await Promise.all([
    upload(),
    upload(),
    upload(),
    upload(),
  ]);
  const {entry} = await owner.record(account, 'charge', '1', {
    photoKey: earlier,
  });
  await owner.call('PATCH', `/entries/${entry.id}`, {photoKey: photo});
  await owner.saveStore({logoKey: logo});
  async function keptAfter(minutes: number): Promise<string[]> {
    server.clock.advance({minutes});
    await server.runDailyJob();
    const rows = await server.runtime.db.once(db =>
      db.selectFrom('media').select('key'),
    );
    return rows.map(({key}) => key).sort();
  }

  expect(await keptAfter(24 * 60 - 1)).toHaveLength(4);
  expect(await keptAfter(1)).toEqual([earlier, photo, logo].sort());
  expect(
    await owner.outcome(
      'POST',
      '/entries',
      entryFor(account, 'charge', '1', {photoKey: unused}),
    ),
  ).toBe('409 photo_missing');
  await owner.saveStore({logoKey: null});
  expect(await keptAfter(24 * 60)).toEqual([earlier, photo].sort());
});
