import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseCoordinates } from './coordinates';

describe('parseCoordinates', () => {
  it.each([
    '29.7604, -95.3698',
    '29.7604,-95.3698',
    ' 29.7604\t-95.3698\n',
    '(29.7604; −95.3698)',
    '[+29.7604 / -95.3698]',
    '\u200e29.7604, -95.3698\u200e',
    '29,7604, -95,3698',
    '29,7604° N, 95,3698° W',
    '29.76040° N, 95.36980° W',
    '29.7604N 95.3698W',
    'N29.7604 W95.3698',
    '95.3698 W, 29.7604 N',
    '29.7604 North, -95.3698 West',
    'Lat: 29.7604 Long: -95.3698',
    '{"lng": -95.3698, "lat": 29.7604}',
    `29°45'37.4"N 95°22'11.3"W`,
    '29° 45′ 37.4″ N, 95° 22′ 11.3″ W',
    '29 45 37.4 -95 22 11.3',
    'N 29° 45.624 W 095° 22.188',
    'geo:29.7604,-95.3698,15;u=35',
    'geo:0,0?q=29.7604,-95.3698(Front%20door)',
    '29.76\u206004,\u00a0-95.3698\ufeff',
    'https://www.google.com/maps/dir/Home/29.7604,-95.3698/@29.9,-95.5,12z',
    'https://www.bing.com/maps?cp=29.9~-95.5&sp=point.29.7604_-95.3698_Door',
    'https://bing.com/maps?rtp=pos.29.9_-95.5~pos.29.7604_-95.3698_Door&lvl=9',
    'https://www.openstreetmap.org/?mlat=29.7604&mlon=-95.3698#map=9/29.9/-95.5',
    'https://waze.com/ul?ll=29.7604,-95.3698&navigate=yes',
    'https://maps.google.com/?q=29.7604,-95.3698',
    'google.com/maps/search/29.7604,+-95.3698?entry=tts',
    'https://www.google.com/maps/search/?api=1&query=29.7604%2C-95.3698',
    'https://www.google.com/maps/place/Hall/@29.77,-95.38,15z/data=!4m6!8m2!3d29.7604!4d-95.3698!16s',
    "https://www.google.com/maps/place/29%C2%B045'37.4%22N+95%C2%B022'11.3%22W/@29.77,-95.38,15z",
    'Dropped Pin\nhttps://maps.apple.com/?ll=29.7604,-95.3698&q=Dropped%20Pin',
    'https://maps.apple.com/place?address=901%20Bagby%20St&coordinate=29.7604,-95.3698',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({
      ok: true,
      point: {
        lat: expect.closeTo(29.7604, 4),
        lon: expect.closeTo(-95.3698, 4),
      },
    });
  });

  it.each([
    ['', 'unreadable'],
    ['29.7604', 'unreadable'],
    ['901 Bagby St, 77002', 'unreadable'],
    ['29.7604, -95.3698, 12', 'unreadable'],
    ['29.7604, -95.3698, 29.1, -95.2', 'unreadable'],
    ['29.7604 N, 95.3698 N', 'unreadable'],
    ['29.7604 N, -95.3698 E', 'unreadable'],
    [`29°75'00"N 95°22'11"W`, 'unreadable'],
    ['geo:0,0?q=901+Bagby+St', 'unreadable'],
    ['29.7604, 95.3698', 'outOfRange'],
    ['297604, -953698', 'outOfRange'],
    ['0, 0', 'outOfRange'],
    ['-95.3698, 29.7604', 'swapped'],
    ['-73.9857, 40.7484', 'swapped'],
    ['https://maps.app.goo.gl/Ab12Cd', 'shortLink'],
    ['https://maps.apple/p/Ab12Cd', 'shortLink'],
  ])('refuses %j as %s', (text, reason) => {
    expect(parseCoordinates(text)).toEqual({ ok: false, reason });
  });

  it.each([
    'https://www.google.com/maps/@29.7604,-95.3698,17z',
    'https://www.google.com/maps/place/901+Bagby+St/@29.9,-95.5,11z',
    'https://www.google.com/maps/search/bagby/@29.9,-95.5,11z',
    'https://www.google.com/maps/dir/29.7,-95.3/B/@29.7,-95.3,12z',
    'https://www.google.com/maps/@?api=1&map_action=map&center=29.9%2C-95.5',
    'https://www.google.com/maps/embed?pb=!1m18!1d3463!2d-95.5!3d29.9!2m3',
    'https://maps.google.com/?q=901+Bagby+St&ll=29.9,-95.5',
    'https://maps.apple.com/?ll=29.9,-95.5&z=11',
    'https://maps.apple.com/?q=100%&sll=29.7,-95.3',
    'https://maps.apple.com/frame?center=29.9%2C-95.5&span=0.3%2C0.4',
    'https://www.bing.com/maps?q=901+Bagby+St&cp=29.9%7E-95.5&lvl=11',
    'https://www.openstreetmap.org/way/42#map=11/29.9/-95.5',
  ])('refuses %j, which holds only the middle of the window', (link) => {
    expect(parseCoordinates(link)).toEqual({ ok: false, reason: 'mapCenter' });
  });

  it.each([
    [13.4757, 144.7489],
    [-14.2756, -170.702],
    [18.4655, -66.1057],
    [21.3069, -157.8583],
    [71.2906, -156.7886],
  ])('accepts %d, %d, beyond the 48 states', (lat, lon) => {
    expect(parseCoordinates(`${lat}, ${lon}`)).toEqual({
      ok: true,
      point: { lat, lon },
    });
  });

  it('keeps every digit of a decimal pair', () => {
    const lats = fc.double({ min: 25, max: 49, noNaN: true });
    const lons = fc.double({ min: -124, max: -67, noNaN: true });
    fc.assert(
      fc.property(lats, lons, (lat, lon) => {
        expect(parseCoordinates(`${lat}, ${lon}`).point).toEqual({ lat, lon });
      }),
      { seed: 1 }
    );
  });
});

it('rounds minutes and seconds, and leaves decimals as they were typed', () => {
  expect(parseCoordinates(`29°45'37"N 95°22'11"W`).point).toEqual({
    lat: 29.760278,
    lon: -95.369722,
  });
  expect(parseCoordinates('29.76027777, -95.3').point.lat).toBe(29.76027777);
});
