import '@/translation';

import { describe, expect, it } from 'vitest';

import { ruleValuesOf, toRuleInput } from '../ruleForm';
import { linesPart } from './lists';
import { formMerge, isConflicting } from './merge';
import { profileMerge } from './profileMerge';
import { withEditors } from './review';
import { ruleMerge } from './ruleMerge';

const opened = { name: 'Bayou', address: '1 Elm St', papers: 'A\nB' };
const merge = formMerge({ name: 'Name' }, [
  linesPart('papers', { label: 'Papers' }),
]);
const merged = (mine, theirs, { lost = [], ...options } = {}) =>
  merge(
    { opened, mine: { ...opened, ...mine }, theirs: { ...opened, ...theirs } },
    { ...options, unconfirmed: lost.map((sent) => ({ ...opened, ...sent })) }
  );

describe('a value', () => {
  it('that only they changed is taken, and shown', () => {
    expect(merged({ address: '2 Oak St' }, { name: '' })).toEqual({
      values: { ...opened, name: '', address: '2 Oak St' },
      changes: [
        {
          ...{ key: 'name', label: 'Name', sources: ['name'] },
          ...{ theirs: '(blank)', was: 'Bayou' },
        },
      ],
    });
  });

  it.each([
    ['mine', 'Gulf'],
    ['theirs', 'bayou'],
  ])('that both changed is a conflict, settled as %s', (side, name) => {
    const choices = { name: side };
    expect(
      merged({ name: 'Gulf' }, { name: 'bayou' }, { choices })
    ).toMatchObject({
      values: { name },
      changes: [{ mine: 'Gulf', theirs: 'bayou', was: 'Bayou' }],
    });
  });

  it('that both changed alike is no news', () => {
    expect(merged({ name: ' Gulf  Co' }, { name: 'Gulf Co' }).changes).toEqual(
      []
    );
  });
});

it.each([
  ['A\nB\nMine', 'A\nB\nTheirs', 'A\nB\nMine\nTheirs', 'Added: Theirs'],
  ['B', 'A\nB\nC', 'B\nC', 'Added: C'],
  ['A\nB\nC', 'B', 'B\nC', 'Removed: A'],
  ['A\nB\n- C', 'A\nB\nB', 'A\nB\nC\nB', 'Added: B'],
  ['A\nB\nC\n', 'A\nB\nC', 'A\nB\nC\n', undefined],
  ['A\nB', 'B\nA', 'B\nA', undefined],
  ['B\nMine', 'B\nTheirs', 'B\nMine\nTheirs', 'Added: Theirs'],
])('my lines %j and theirs %j give %j', (mine, theirs, papers, news) => {
  const { values, changes } = merged({ papers: mine }, { papers: theirs });
  expect(values.papers).toBe(papers);
  expect(changes.map((it) => it.theirs)).toEqual(news ? [news] : []);
});

it.each([
  ['mine', 'Amended A\nB\nMine\nTheirs'],
  ['theirs', 'Original A\nB\nMine\nTheirs'],
])('a line that both reworded is kept once, as %s', (side, papers) => {
  const mine = { papers: 'Amended A\nB\nMine' };
  const theirs = { papers: 'Original A\nB\nTheirs' };
  const { changes } = merged(mine, theirs);
  expect(changes).toMatchObject([
    { was: 'A', mine: 'Amended A', theirs: 'Original A' },
    { theirs: 'Added: Theirs' },
  ]);
  const choices = { [changes[0].key]: side };
  expect(merged(mine, theirs, { choices }).values.papers).toBe(papers);
});

describe('after a lost reply', () => {
  const lost = [{ address: '2  Oak St\nHouston', papers: 'A\nB\nC' }];
  const stored = { address: '2 Oak St, Houston', papers: 'A\nB\nC' };

  it('a change back undoes the save, however the backend tidied it', () => {
    expect(merged({}, stored, { lost })).toEqual({
      values: opened,
      changes: [],
    });
  });

  it('a third value is no conflict with the second', () => {
    expect(merged({ address: '3 Ash St' }, stored, { lost })).toMatchObject({
      values: { address: '3 Ash St' },
      changes: [],
    });
  });

  it('a change back spares what a colleague saved since', () => {
    const theirs = { address: '4 Fir St', papers: 'A\nB\nC\nD' };
    expect(merged({}, theirs, { lost })).toMatchObject({
      values: { address: '4 Fir St', papers: 'A\nB\nD' },
      changes: [{ theirs: '4 Fir St' }, { theirs: 'Added: D' }],
    });
  });

  it.each([lost[0], { papers: 'B\nA' }])(
    'a save that never arrived is made again (%#)',
    (sent) => {
      expect(merged(sent, {}, { lost: [sent] })).toEqual({
        values: { ...opened, ...sent },
        changes: [],
      });
    }
  );

  it.each([
    ['address', lost[0].address, '1 Elm St', '1 Elm St', lost[0].address],
    ['address', '3 Ash St', '1 Elm St', '1 Elm St', '3 Ash St'],
    ['papers', 'A\nB\nC', 'A\nB', 'Removed: C', 'Added: C'],
  ])(
    'the %s that a colleague put back is a conflict (%#)',
    (field, mine, theirs, theirText, myText) => {
      const settled = (choices) =>
        merged(
          { ...lost[0], [field]: mine },
          { ...stored, [field]: theirs },
          { lost, choices, editedSince: [field] }
        );
      const { values, changes } = settled({});
      expect(changes).toMatchObject([{ theirs: theirText, mine: myText }]);
      expect(values[field]).toBe(mine);
      expect(settled({ [changes[0].key]: 'theirs' }).values[field]).toBe(
        theirs
      );
    }
  );

  it('a colleague’s edit of something else questions nothing of mine', () => {
    const options = { lost, editedSince: ['name'] };
    const { changes } = merged(lost[0], { name: 'Gulf' }, options);
    expect(changes.map(({ key }) => key)).toEqual(['name']);
  });
});

describe('a rule', () => {
  const rule = { ...ruleValuesOf(), state: 'TX', fields: ['description'] };
  const mergedRule = (mine, theirs) =>
    ruleMerge(String)({
      opened: rule,
      mine: { ...rule, ...mine },
      theirs: { ...rule, ...theirs },
    });

  it('keeps both people’s ticks in every list', () => {
    const { values, changes } = mergedRule(
      {
        ...{ fields: ['description', 'personServed'], questions: 'Dog?' },
        ...{ noServiceDays: [0], readyWindows: ['morning'] },
      },
      {
        ...{ fields: ['spokeWith'], questions: 'Gate code?' },
        ...{ noServiceDays: [6], readyWindows: ['evening'] },
      }
    );
    expect(toRuleInput(values)).toMatchObject({
      requiredFields: ['personServed', 'spokeWith', 'Dog?', 'Gate code?'],
      noServiceDays: [0, 6],
    });
    expect(values.readyWindows).toEqual(['morning', 'evening']);
    expect(changes.some(isConflicting)).toBe(false);
  });

  it('asks which hours to keep, if both changed the same ones', () => {
    const from = (time) => ({
      ...rule,
      ...ruleValuesOf({
        diligence: { windows: [{ days: [2], from: time, to: '15:00' }] },
      }),
    });
    const { values, changes } = ruleMerge(String)({
      opened: from('10:00'),
      mine: from('11:00'),
      theirs: from('13:00'),
    });
    expect(values.ownWindows).toEqual(from('11:00').ownWindows);
    expect(changes.map(isConflicting)).toEqual([true]);
  });

  it('never puts my county in their state', () => {
    const result = mergedRule({ county: 'Harris County' }, { state: 'FL' });
    expect(result).toMatchObject({
      values: { state: 'TX', county: 'Harris County' },
      changes: [{ mine: 'Harris County, Texas', theirs: 'Florida' }],
    });
  });
});

describe('licenses', () => {
  const texas = { state: 'TX', number: 'PSC-1', expires: '', county: '' };
  const florida = { ...texas, state: 'FL', number: '22' };
  const ohio = { ...texas, state: 'OH', number: '33' };
  const renewed = { ...texas, expires: '06/30/2031' };
  const holding = (licenses) => ({ address: '', dateOfBirth: '', licenses });
  const mergedLicenses = (mine, theirs, choices = {}) =>
    profileMerge()(
      {
        opened: holding([texas]),
        mine: holding(mine),
        theirs: holding(theirs),
      },
      { choices }
    );

  it.each([
    ['both add', [texas, ohio], [texas, florida], [texas, ohio, florida]],
    ['they remove', [texas, ohio], [], [ohio]],
    ['I remove', [], [texas, florida], [florida]],
    ['they renew', [texas, ohio], [renewed], [renewed, ohio]],
  ])('are joined when %s', (_, mine, theirs, licenses) => {
    const { values, changes } = mergedLicenses(mine, theirs);
    expect(values.licenses).toEqual(licenses);
    expect(changes.map(isConflicting)).toEqual([false]);
  });

  it.each([
    [[], '(removed)'],
    [[{ ...texas, expires: '01/01/2030' }], 'PSC-1, Texas, expires 01/01/2030'],
  ])('conflict if they renew one that I changed to %j', (mine, text) => {
    const { values, changes } = mergedLicenses(mine, [renewed]);
    expect(values.licenses).toEqual(mine);
    expect(changes).toMatchObject([
      { mine: text, theirs: 'PSC-1, Texas, expires 06/30/2031' },
    ]);
    const choices = { [changes[0].key]: 'theirs' };
    expect(mergedLicenses(mine, [renewed], choices).values.licenses).toEqual([
      renewed,
    ]);
  });
});

it('names the last person to change each thing', () => {
  const edit = (field, userName, day) => ({
    ...{ field, userName },
    at: `2027-01-0${day}T00:00:00.000Z`,
  });
  const { changes } = merged({}, { name: 'Gulf', address: '', papers: '' });
  const edits = [
    edit('name', 'Kim', 2),
    edit('name', 'Lee', 1),
    edit('papers', 'Lee', 3),
  ];
  expect(withEditors(changes, edits).map(({ by }) => by?.userName)).toEqual([
    'Kim',
    undefined,
    'Lee',
  ]);
});
