import { describe, it } from 'vitest';

import { PLACES, each, setUpDoors } from './testing/doors';

const expectDoors = setUpDoors();

describe('a house number', () => {
  it('may be in words', () =>
    expectDoors(['1|CANAL ST', '21|CANAL ST', 'SIX|CANAL ST'], {
      'One Canal St': '1|CANAL ST',
      'Twenty-One Canal St': '21|CANAL ST',
      '6 Canal St': 'SIX|CANAL ST',
      'Twenty Canal St': null,
    }));

  it('may have letters or lie on a grid', () =>
    expectDoors(
      ['G3100|ELM RD', '7 B|ELM RD', '2S140|ELM RD', 'N64W2376|ELM RD'],
      {
        ...each('G3100|ELM RD', 'G3100 Elm Rd', 'G-3100 Elm Rd'),
        ...each('7 B|ELM RD', '7B Elm Rd', '7 B Elm Rd'),
        ...each('2S140|ELM RD', '2S140 Elm Rd', '2 S. 140 Elm Rd'),
        'N64 W 2376 Elm Rd': 'N64W2376|ELM RD',
        ...each(null, '3100 Elm Rd', '7 C Elm Rd', '2N140 Elm Rd'),
      }
    ));

  it('may run into its direction', () =>
    expectDoors(['860|W 3300 S', '40|E OAK ST', '40|OAK ST'], {
      ...each('860|W 3300 S', '860W 3300S', '860 W. 3300 So.', '860 W3300S'),
      ...each(null, '860E 3300S', '860 W 3300 No.', '40E Oak St'),
    }));

  it("may be one of a building's several, or carry a unit", () =>
    expectDoors(
      ['2210-14|PINE ST', '830|PINE ST', '12-14|PINE ST', '4|PINE ST'],
      {
        ...each(
          '2210-14|PINE ST',
          '2210 Pine St',
          '2212 Pine St',
          '2210-2214 Pine St'
        ),
        ...each(
          '830|PINE ST',
          '830-32 Pine St',
          '828-830 Pine St',
          '830 & 832 Pine St',
          '830-3 Pine St'
        ),
        ...each(
          null,
          '2211 Pine St',
          '2216 Pine St',
          '1214 Pine St',
          '4-700 Pine St'
        ),
      }
    ));

  it('follows its block in Queens', () =>
    expectDoors(
      ['136-05|39 AVENUE', '136-15|39 AVENUE', '41|39 AVENUE'],
      {
        ...each('136-05|39 AVENUE', '13605 39th Ave', '136 05 39th Ave'),
        '136 15 39th Ave': '136-15|39 AVENUE',
        ...each(null, '1365 39th Ave', '136 39th Ave', '41-43 39th Ave'),
      },
      PLACES.queens
    ));

  it('follows its zone in Hawaii', () =>
    expectDoors(
      ['45-60|KEAAHALA RD', '45-7|HAʻIKŪ RD'],
      {
        ...each(
          '45-60|KEAAHALA RD',
          '45-060 Keaʻahala Rd',
          '45060 Kea‘ahala Rd'
        ),
        '45-007 Haiku Rd': '45-7|HAʻIKŪ RD',
        '46-060 Keaahala Rd': null,
      },
      PLACES.oahu
    ));

  it('keeps its leading zero in Portland', () =>
    expectDoors(
      [
        '0230|SW GAINES ST',
        '230|SW GAINES ST',
        '40|SW LANE ST',
        '050|SW LANE ST',
      ],
      {
        '0230 SW Gaines St': '0230|SW GAINES ST',
        '230 SW Gaines St': '230|SW GAINES ST',
        ...each(null, '040 SW Lane St', '50 SW Lane St'),
      },
      PLACES.portland
    ));

  it('is only padded by zeros elsewhere', () =>
    expectDoors(['0230|OAK ST', '40|OAK ST'], {
      '230 Oak St': '0230|OAK ST',
      ...each('40|OAK ST', '040 Oak St', '00040 Oak St'),
    }));
});
