// Lines whose own door is not imported, beside a door that only looks like it.
import { it } from 'vitest';

import { PLACES, each, setUpDoors } from './testing/doors';

const expectDoors = setUpDoors();

it('takes no numbered part of a site for the house', () =>
  expectDoors(['12|AIRPORT RD'], {
    'Hangar 4, 12 Airport Rd': '12|AIRPORT RD',
    'Hangar 4 12 Airport Rd': '12|AIRPORT RD',
    ...each(
      null,
      ...['Hangar', 'Gate', 'Slip', 'Cabin', 'Site', 'Store', 'Pier']
        .concat('Terminal', 'Block', 'Beside', 'Just past', 'Formerly', 'Not')
        .map((word) => `${word} 12 Airport Rd`)
    ),
  }));

it("takes no word of a street's name for the house", () =>
  expectDoors(['7|OAKS DR', '40|SEVEN OAKS DR', '1|CANAL ST'], {
    'One Canal St': '1|CANAL ST',
    ...each(null, 'Seven Oaks Dr', 'Lot 4 Seven Oaks Dr'),
  }));

it('takes no unit that comes first for the house', () =>
  expectDoors(['5|1ST AVE', '4|PINE ST'], {
    '4-2 Pine St': '4|PINE ST',
    ...each(null, '5 10 1st Ave', '5, 10 1st Ave', '4-59 Pine St'),
  }));

it("takes no street's number for a unit", () =>
  expectDoors(['9|NORTH AVE', '9|N AVENUE 54', '9|PRIVATE DR 14'], {
    '9 North Avenue 54': '9|N AVENUE 54',
    '9 Private Drive 14': '9|PRIVATE DR 14',
    '9 North Ave 4B': '9|NORTH AVE',
    '9 North Avenue 55': null,
  }));

it("does not end a street at a saint's title", () =>
  expectDoors(['9|WEST ST', '9|E ST', '9|ST CLAIR AVE'], {
    '9 West St Upper': '9|WEST ST',
    ...each(null, '9 West St Clair', '9 E St Paul'),
  }));

it('does not move a direction that may be a unit, or that lays out a grid', () =>
  expectDoors(['9|E OAK ST', '7|OAK ST', '9|N COUNTY ROAD 200'], {
    '9 Oak St East': '9|E OAK ST',
    ...each(null, '9 Oak St E', '9 County Road 200 N'),
  }));

it('supposes no type where the direction may be missing too', () =>
  expectDoors(['9|MAIN PL', '9|N MAIN ST', '9|ELM PL'], {
    '9 Elm': '9|ELM PL',
    '9 Main': null,
  }));

it.each(['COUNTY ROUTE 12', 'FM 12', 'INTERSTATE 12'])(
  "does not take Route 12 for the state's beside %s",
  (other) =>
    expectDoors(['9|STATE ROUTE 12', `20|${other}`], {
      '9 SR 12': '9|STATE ROUTE 12',
      '9 Route 12': null,
    })
);

it("tells Colorado's highways from a county's", () =>
  expectDoors(
    ['9|COUNTY ROAD 14', '7|STATE HWY 14', '5|CO HWY 14'],
    {
      '9 Co Rd 14': '9|COUNTY ROAD 14',
      '7 CO Hwy 14': '7|STATE HWY 14',
      ...each(null, '9 CO Hwy 14', '5 County Rd 14'),
    },
    PLACES.colorado
  ));
