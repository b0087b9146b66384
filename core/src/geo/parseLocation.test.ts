import fc from 'fast-check';
import {OpenLocationCode} from 'open-location-code';
import {describe, expect, it} from 'vitest';
import {parseLocation} from './parseLocation';
import {distanceMetres, type Point} from './point';

const SHOP = {lat: 29.3375, lng: 48.0756};
const KUWAIT_CITY = {lat: 29.37, lng: 47.98};

function read(text: string, near?: Point): Point {
  const parsed = parseLocation(text, near);
  if (!parsed.ok) throw new Error(`${text} was refused: ${parsed.reason}`);
  return parsed.value;
}

describe('parseLocation', () => {
  it.each([
    '29.3375, 48.0756',
    ' 29.3375,48.0756\n',
    '29.3375 48.0756',
    '29.3375\t48.0756',
    '(29.3375, 48.0756)',
    '\u200f29.3375, \u200e48.0756',
    '29,3375 48,0756',
    '29,3375, 48,0756',
    '29,3375; 48,0756',
    '٢٩٫٣٣٧٥، ٤٨٫٠٧٥٦',
    '29.3375° N, 48.0756° E',
    'N29.3375 E48.0756',
    'N 29.3375 E 48.0756',
    '29.3375N 48.0756E',
    '٢٩٫٣٣٧٥° شمالًا، ٤٨٫٠٧٥٦° شرقًا',
    'Lat: 29.3375, Long: 48.0756',
    'geo:29.3375,48.0756;u=35',
    'geo:0,0?q=29.3375,48.0756(Shop)',
    'https://maps.google.com/?q=29.3375,48.0756',
    'https://maps.google.com/?q=29.3375, 48.0756',
    'maps.google.com/maps?q=loc:29.3375,48.0756&z=17',
    'https://maps.google.com/?ll=29.3,48.0&q=29.3375%2C48.0756',
    'https://www.google.com/maps/search/?api=1&query=29.3375%2C48.0756',
    'https://www.google.com/maps/search/29.3375,+48.0756?entry=tts',
    'https://www.google.com/maps/@29.3375,48.0756,17z',
    'https://www.google.com/maps/place/Shop/@29.30,48.00,12z/data=!4m6!3m5!8m2!3d29.3375!4d48.0756',
    'https://www.google.com/maps/place/100%/data=!3d29.1!4d48.1!3m5!8m2!3d29.3375!4d48.0756',
    'https://www.google.com/maps/dir/29.1,48.1/29.3375,48.0756/@29.2,48.09,12z',
    'https://www.google.com/maps/dir/?api=1&origin=29.1,48.1&destination=29.3375,48.0756',
    'https://maps.apple.com/?ll=29.3375,48.0756',
    'https://maps.apple.com/place?coordinate=29.3375,48.0756&name=Shop',
    'https://waze.com/ul?ll=29.3375,48.0756',
    'https://www.waze.com/live-map/directions?to=ll.29.3375%2C48.0756',
    'https://www.openstreetmap.org/#map=17/29.3375/48.0756',
    'https://www.openstreetmap.org/?mlat=29.3375&mlon=48.0756#map=12/29.3/48.0',
    'https://www.bing.com/maps?cp=29.3375~48.0756',
    'My shop 29.3375, 48.0756',
    'My shop -  29.3375, 48.0756. Come by!',
    'Block 10, shop 4: 29.3375 48.0756',
    'My shop: Lat 29.3375, Long 48.0756',
    'My shop 29.3375° N, 48.0756° E today',
    'محلنا ٢٩٫٣٣٧٥، ٤٨٫٠٧٥٦ غرب مشرف',
    'https://maps.app.goo.gl/AbCdEf123 29.3375, 48.0756',
    'Find us at https://maps.example/x1/Shop or geo:29.3375,48.0756 in any map',
    'https://www.google.com/maps/@29.3,48.0,17z or geo:29.3375,48.0756',
    'https://maps.apple.com/?ll=29.3375,48.0756&q=Shop&z=10',
    'https://maps.google.com/?ll=29.3375,48.0756&z=18',
    'https://www.google.com/maps/@29.3375,48.0756,350m/data=!3m1!1e3',
    'https://yandex.com/maps/?ll=48.0756%2C29.3375',
    'موقع البقالة: https://maps.google.com/?q=29.3375,48.0756 حياكم',
  ])('reads %j exactly', text => {
    expect(read(text)).toEqual(SHOP);
  });

  it.each([
    `29°20'15.0"N 48°04'32.2"E`,
    '29º20′15″N, 48º04′32.2″E',
    '29°20’15.0”N 48°04’32.2”E',
    `29° 20.25' N 48° 4.536' E`,
    `https://www.google.com/maps/place/29%C2%B020'15.0%22N+48%C2%B004'32.2%22E/@29.3,48.0,12z`,
    'N 29° 20.250 E 048° 04.536',
    '29° 20.250 N, 48° 04.536 E',
    'Shop 4 at N 29° 20.250 E 048° 04.536',
    `Shop 4 at 29°20'15.0"N 48°04'32.2"E, block 10`,
    '7HXC83QG+26',
    '7hxc83qg+26',
    'https://plus.codes/7HXC83QG+26',
    'https://maps.google.com/?q=7HXC83QG%2B26',
    '83QG+26',
    '83QG+262 Salmiya, Kuwait',
  ])('reads %j to within its precision', text => {
    expect(distanceMetres(read(text, KUWAIT_CITY), SHOP)).toBeLessThan(12);
  });

  it('takes two decimals as decimals, and south and west as negative', () => {
    expect(read('29.33N 48.07E')).toEqual({lat: 29.33, lng: 48.07});
    expect(read('33.9 S, 18.4 W')).toEqual({lat: -33.9, lng: -18.4});
    expect(read('S 33.9 W 18.4')).toEqual({lat: -33.9, lng: -18.4});
    expect(read('Shop 33.925 S, 18.425 W')).toEqual({
      lat: -33.925,
      lng: -18.425,
    });
    expect(read('Shop -33.925, -18.425')).toEqual({lat: -33.925, lng: -18.425});
    expect(read('−33.9, 18')).toEqual({lat: -33.9, lng: 18});
  });

  it.each([
    [' ', 'empty'],
    ['https://maps.app.goo.gl/AbCdEf123', 'short_link'],
    ['My shop\nmaps.app.goo.gl/AbCdEf123', 'short_link'],
    ['https://maps.google.com/?q=Salmiya', 'link_without_place'],
    ['geo:0,0?q=Salmiya', 'link_without_place'],
    ['https://google.com/maps/dir/A/B/@29.2,48.0,12z', 'link_without_place'],
    ['83QG+26', 'code_needs_area'],
    ['129.3, 48.0', 'out_of_range'],
    ['https://maps.google.com/?q=29.3,248.0', 'out_of_range'],
    ['From 29.3375, 48.0756 to 29.1111, 48.1111', 'not_a_location'],
    ['My shop 129.3375, 48.0756', 'out_of_range'],
    ['Open 8.30, 22.30', 'not_a_location'],
    ['29,3375', 'not_a_location'],
    ['29.3375', 'not_a_location'],
    ['10, 12', 'not_a_location'],
    ['+965 5000 0001', 'not_a_location'],
    ['7HXC0000+', 'not_a_location'],
    ['XXXC83QG+26', 'not_a_location'],
    ['Salmiya', 'not_a_location'],
  ])('refuses %j as %s', (text, reason) => {
    expect(parseLocation(text)).toEqual({ok: false, reason});
  });

  it.each([
    'https://www.google.com/maps/search/grocery/@26.225,50.578,12z',
    'https://www.google.com/maps/@26.225,50.578,14.75z',
    'https://www.google.com/maps/@26.225,50.578,24000m/data=!3m1!1e3',
    'https://maps.google.com/?ll=26.225,50.578&z=11',
    'https://www.openstreetmap.org/#map=12/26.225/50.578',
    'https://www.bing.com/maps?cp=26.225~50.578&lvl=11.0',
  ])('takes %j for a wide view, which is not a place', text => {
    expect(parseLocation(text)).toEqual({
      ok: false,
      reason: 'wide_view',
      view: {lat: 26.225, lng: 50.578},
    });
  });

  it('finds any point again from its short plus code and a spot nearby', () => {
    const codes = new OpenLocationCode() as typeof OpenLocationCode;
    // Off the cells' edges, where the encoder that makes the codes rounds badly.
    const within = (min: number, max: number) =>
      fc.integer({min: min * 1e5, max: max * 1e5}).map(n => n / 1e5 + 1e-7);
    fc.assert(
      fc.property(
        within(15, 38),
        within(7, 60),
        within(-0.4, 0.4),
        (lat, lng, off) => {
          const code = codes.encode(lat, lng, 11);
          const found = read(code.slice(4), {lat: lat + off, lng: lng - off});
          expect(distanceMetres(found, {lat, lng})).toBeLessThan(3);
        },
      ),
      {seed: 1},
    );
  });
});
