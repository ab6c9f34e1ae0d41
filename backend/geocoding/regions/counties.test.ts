import { describe, expect, it } from 'vitest';

import { STATE_NAMES } from '@psf/core';

import { canonicalCounty, canonicalState, countiesOf } from '..';

describe('canonicalState', () => {
  it.each([
    ['tx', 'TX'],
    [' Texas ', 'TX'],
    ['Tex.', 'TX'],
    ['N.Y.', 'NY'],
    ['new  york', 'NY'],
    ['Washington', 'WA'],
    ['Washington, D.C.', 'DC'],
  ])('reads %j as %s', (text, code) => {
    expect(canonicalState(text)).toBe(code);
  });

  it.each([
    ['Texs', 'Did you mean Texas?'],
    ['ZZ', 'Give its name or two-letter code.'],
    ['constructor', 'is not a US state'],
  ])('refuses %j', (text, advice) => {
    expect(() => canonicalState(text)).toThrow(advice);
  });
});

describe('canonicalCounty', () => {
  it.each([
    ['TX', 'harris', 'Harris County'],
    ['TX', ' HARRIS  CO. ', 'Harris County'],
    ['TX', 'County of Harris', 'Harris County'],
    ['TX', 'Harris County, Texas', 'Harris County'],
    ['TX', 'Ft. Bend', 'Fort Bend County'],
    ['TX', 'De Witt', 'DeWitt County'],
    ['NM', 'Dona Ana', 'Doña Ana County'],
    ['MN', 'St Louis', 'St. Louis County'],
    ['MO', 'Saint Louis County', 'St. Louis County'],
    ['MO', 'City of St. Louis', 'St. Louis city'],
    ['MD', 'Baltimore City', 'Baltimore city'],
    ['MD', 'prince georges', "Prince George's County"],
    ['MT', 'Lewis & Clark', 'Lewis and Clark County'],
    ['LA', 'Orleans County', 'Orleans Parish'],
    ['VA', 'James City', 'James City County'],
    ['VA', 'Norfolk', 'Norfolk city'],
    ['NV', 'carson city', 'Carson City'],
    ['NY', 'Brooklyn', 'Kings County'],
    ['NY', 'Borough of Manhattan', 'New York County'],
    ['NY', 'staten island', 'Richmond County'],
    ['NY', 'The Bronx', 'Bronx County'],
    ['NY', 'New York', 'New York County'],
    ['LA', 'New Orleans', 'Orleans Parish'],
    ['KS', 'Kansas City', 'Wyandotte County'],
    ['TX', 'Har\u00adris\u200b', 'Harris County'],
    ['CA', 'City and County of San Francisco', 'San Francisco County'],
    ['DC', 'Washington', 'District of Columbia'],
    ['AK', 'Chugach', 'Chugach Census Area'],
    ['AK', 'Municipality of Anchorage', 'Anchorage Municipality'],
    ['AK', 'Wade Hampton Census Area', 'Kusilvak Census Area'],
    ['SD', 'Shannon County', 'Oglala Lakota County'],
    ['FL', 'Dade', 'Miami-Dade County'],
    ['PR', 'Bayamon', 'Bayamón Municipio'],
  ])('reads %s %j as %s', (state, text, name) => {
    expect(canonicalCounty(state, text)).toBe(name);
  });

  it.each([
    ['MD', 'Baltimore', 'Choose Baltimore city or Baltimore County.'],
    ['MO', 'St Louis', 'Choose St. Louis city or St. Louis County.'],
    ['VA', 'fairfax', 'Choose Fairfax city or Fairfax County.'],
    ['AK', 'Valdez-Cordova', 'Chugach Census Area or Copper River Census Area'],
    ['NY', 'NYC', 'Choose Bronx County, Kings County, New York County,'],
    ['TX', 'Haris', 'Did you mean Harris County'],
    ['TX', 'City of Houston', 'is not a county in Texas'],
    ['OH', 'Harris', 'is not a county in Ohio'],
    ['TX', '?', 'Choose one from the list.'],
  ])('refuses %s %j', (state, text, advice) => {
    expect(() => canonicalCounty(state, text)).toThrow(
      expect.objectContaining({
        fields: { county: expect.stringContaining(advice) },
        message: expect.stringContaining(advice),
      })
    );
  });

  it('reads every listed county back from capitals', () => {
    for (const state of Object.keys(STATE_NAMES)) {
      const names = countiesOf(state);
      expect(names.length).toBeGreaterThan(0);
      expect(
        names.map((name) => canonicalCounty(state, name.toUpperCase()))
      ).toEqual(names);
    }
  });

  it('lists as many counties as the Census does', () => {
    const counts = ['TX', 'LA', 'VA', 'AK'].map((s) => countiesOf(s).length);
    expect(counts).toEqual([254, 64, 133, 30]);
  });
});
