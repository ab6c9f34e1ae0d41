import { describe, it } from 'vitest';

import { PLACES, each, setUpDoors } from './testing/doors';

const expectDoors = setUpDoors();

describe('what stands around the address', () => {
  it('may be a unit, a building or a person, but not more of the street', () =>
    expectDoors(['58|ALDER RD'], {
      ...each(
        '58|ALDER RD',
        '58 Alder Rd Suite SW',
        '58 Alder Rd Lower',
        '58 Alder Rd 12C',
        '58 Alder 12C',
        '58 Alder Second Floor',
        '58 Alder P.O. Box 9',
        '58 Alder Rd Birch Court Apartments, Apt 7',
        '58 Alder Rd Attn: Payroll',
        '58 Unit 7 Alder Rd',
        '58 Alder Rd, 4B, Houston'
      ),
      ...each(
        null,
        '58 Alder Rd Ext',
        '58 Alder Rd Ct',
        '58 Alder Rd Estates',
        '58 Alder Rd Farm Ln',
        '58 Alder Rd NW Lower',
        '58 Alder Rd, NW Ste 700',
        '58, Alder Rd, NW',
        '58 Alder Front',
        '7 Unit 58 Alder Rd'
      ),
    }));

  it('may come first, but may not be a second address', () =>
    expectDoors(['58|ALDER RD', '3|HARBOR CTR'], {
      ...each(
        '58|ALDER RD',
        'Dana Ruiz 58 Alder Rd',
        '#58 Alder Rd',
        'Flat 4 58 Alder Rd',
        'B12 58 Alder Rd',
        'Acme Lockbox 3601 58 Alder Rd',
        'Acme 4th Floor 58 Alder Rd',
        '3 Harbor Center, 58 Alder Rd',
        'One Harbor Place 58 Alder Rd',
        '58 Alder Rd, 3 Harbor Center',
        '58 Alder Rd (ask at 60 Alder Rd)'
      ),
      '3 Harbor Center, Suite 200': '3|HARBOR CTR',
      ...each(
        null,
        '58 Alder Rd 60 Birch St',
        '140 Market Pl, 58 Alder Rd',
        'Across from 58 Alder Rd',
        'PO Box 58 Alder Rd',
        'Mile 58 Alder Rd',
        '58 Fl 12 Alder Rd',
        '#58 Alder Rd, 60 Birch St',
        '12,058 Alder Rd'
      ),
    }));

  it('is kept where the area has a street of the longer name', () =>
    expectDoors(['58|ALDER RD', '2|ALDER RD N', '58|BAY HWY', '2|BAY HWY 9'], {
      '58 Alder Rd South Tower': '58|ALDER RD',
      '58 Alder Rd North Tower': null,
      '58 Bay Hwy #14': '58|BAY HWY',
      '58 Bay Hwy #9': null,
    }));

  it("is never a road's number", () =>
    expectDoors(
      ['58|RANCH RD', '58|OHIO AVE', '58|EAST AVE', '58|COUNTY RD 4'],
      {
        '58 County Rd 4 2B': '58|COUNTY RD 4',
        ...each(
          null,
          '58 Ranch Rd 620',
          '58 Ohio 7',
          '58 East Ave J',
          '58 County Rd 4 1/2'
        ),
      },
      PLACES.ohio
    ));
});

describe('a numbered road', () => {
  it('goes by any name of its own system', () =>
    expectDoors(
      ['900|STATE ROUTE 56', '900|COUNTY HIGHWAY K', '900|TWP RD NO 8'],
      {
        ...each(
          '900|STATE ROUTE 56',
          '900 S.R. 56',
          '900 SR56',
          '900 St. Rt. 56',
          '900 OH-56',
          '900 Ohio 56',
          '900 State Highway 56',
          '900 Route 56',
          '900 Route 56 Hocking Market'
        ),
        '900 Co Rd K': '900|COUNTY HIGHWAY K',
        '900 Township Road 8': '900|TWP RD NO 8',
        ...each(
          null,
          '900 SR 560',
          '900 SR 56A',
          '900 US 56',
          '900 KY-56',
          '900 CR 56',
          '900 Old SR 56',
          '900 SR 56 Bypass',
          '900 Route 56 Business',
          '900 Route 56 A'
        ),
      },
      PLACES.ohio
    ));

  it('needs its system where two have that number', () =>
    expectDoors(['900|STATE HWY 59', '20|US HWY 59'], { '900 Hwy 59': null }));
});

describe("a street's name", () => {
  it('may be spelled in its usual ways, but not merely alike', () =>
    expectDoors(
      [
        '5|MCKINNEY ST',
        '5|LA BRANCH ST',
        '5|DR MARTIN LUTHER KING JR BLVD',
        '5|8 MILE RD',
        '5|21ST ST',
        '5|BIG RUN S RD',
      ],
      {
        '5 Mc Kinney St': '5|MCKINNEY ST',
        '5 LaBranch St': '5|LA BRANCH ST',
        ...each(
          '5|DR MARTIN LUTHER KING JR BLVD',
          '5 M.L.K. Blvd',
          '5 M L King'
        ),
        '5 Eight Mile Rd': '5|8 MILE RD',
        ...each('5|21ST ST', '5 Twenty-First St', '5 21 st St', '5-21st St'),
        '5 Big Run South Rd': '5|BIG RUN S RD',
        ...each(
          null,
          '5 Kinney St',
          '5 McKinley St',
          '5 King Blvd',
          '5 First St',
          '5 Big Run North Rd'
        ),
      }
    ));

  it('is taken as typed before a type is supposed', () =>
    expectDoors(['5|BROADWAY', '5|BROADWAY TER', '7|BROADWAY TER'], {
      '5 Broadway': '5|BROADWAY',
      '7 Broadway': null,
    }));

  it('may have its direction at the other end, unless that is a street too', () =>
    expectDoors(['5|E ELM ST', '5|E OAK ST', '7|OAK ST E', '5|N 40TH ST'], {
      '5 Elm St East': '5|E ELM ST',
      ...each(null, '5 Elm St West', '5 Oak St E', '5 40th St N'),
    }));
});
