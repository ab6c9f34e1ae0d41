import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { stampInZone } from '../common/zones';
import { READY_MADE_WINDOWS } from '../rules/diligenceRule';
import { CENTRAL } from '../testing/zones';
import { checkDiligence, meetsDiligence } from './diligence';

const { morning, evening, weekend } = READY_MADE_WINDOWS;
const HOUR = 3_600_000;

/** January 11, 2027 is a Monday. */
const visits = (...times) =>
  times.map((time) => ({
    attemptedAt: `2027-01-${time}:00.000-06:00`,
    addressKind: 'home',
  }));

describe('checkDiligence', () => {
  it('lets a Saturday evening fill either window, but not both', () => {
    const rule = { windows: [morning, evening, weekend] };
    expect(checkDiligence(rule, visits('11T08:00', '16T19:00'))).toMatchObject({
      isMet: false,
      counted: 2,
      required: 3,
      missingWindows: [[evening], [weekend]],
    });
    for (const third of ['12T18:00', '17T13:00']) {
      const made = visits('11T08:00', '16T19:00', third);
      expect(checkDiligence(rule, made).isMet).toBe(true);
    }
  });

  it('counts three knocks in one afternoon as one day', () => {
    const made = visits('11T13:00', '11T13:05', '11T17:00');
    expect(checkDiligence({ visits: 3, days: 3 }, made)).toMatchObject({
      counted: 1,
      missingDays: 2,
    });
  });

  it('passes over a visit that is too near the one that is needed', () => {
    const rule = { visits: 2, hoursApart: 6, windows: [evening] };
    const made = visits('11T09:00', '11T15:30', '11T18:00');
    expect(checkDiligence(rule, made).isMet).toBe(true);
    expect(checkDiligence(rule, made.slice(1)).counted).toBe(1);
  });

  it('measures time of day around midnight', () => {
    const made = visits('11T23:30', '13T00:30');
    expect(checkDiligence({ clockHoursApart: 1 }, made).isMet).toBe(true);
    expect(checkDiligence({ clockHoursApart: 2 }, made).isMet).toBe(false);
  });

  it('keeps a late evening on its own day, which in UTC is the next', () => {
    const fridayNight = visits('15T09:00', '15T23:00');
    expect(checkDiligence({ days: 2 }, fridayNight).isMet).toBe(false);
    expect(checkDiligence({ windows: [weekend] }, fridayNight).counted).toBe(0);
  });

  it('takes hours as they pass, and times as clocks read, when the clocks change', () => {
    const made = ['2027-03-13T09:00:00-06:00', '2027-03-14T09:00:00-05:00'].map(
      (attemptedAt) => ({ attemptedAt, addressKind: 'home' })
    );
    expect(checkDiligence({ days: 2, hoursApart: 23 }, made).isMet).toBe(true);
    expect(checkDiligence({ hoursApart: 24 }, made).isMet).toBe(false);
    expect(checkDiligence({ clockHoursApart: 1 }, made).isMet).toBe(false);
  });

  it('includes the start of a window and not its end', () => {
    const counted = (time) =>
      checkDiligence({ windows: [morning] }, visits(time)).counted;
    expect(
      ['11T04:59', '11T05:00', '11T11:59', '11T12:00'].map(counted)
    ).toEqual([0, 1, 1, 0]);
  });

  it('finds the one good choice among 200 visits', () => {
    const noons = Array.from({ length: 197 }, (_, day) => ({
      attemptedAt: stampInZone(
        Date.parse('2027-03-15T18:00Z') + day * 24 * HOUR,
        CENTRAL
      ),
      addressKind: 'work',
    }));
    const late = [
      '2027-10-05T06:00',
      '2027-10-06T20:00',
      '2027-10-09T09:00',
    ].map((time) => ({ attemptedAt: `${time}:00-05:00`, addressKind: 'home' }));
    const rule = {
      ...{ visits: 4, days: 4, hoursApart: 12, clockHoursApart: 2, atHome: 3 },
      windows: [morning, evening, weekend],
    };
    expect(checkDiligence(rule, [...noons, ...late]).isMet).toBe(true);
    expect(checkDiligence(rule, [...noons, ...late.slice(1)]).counted).toBe(3);
  });
});

describe('against trying every choice of visits', () => {
  // Reads the clocks through Intl, and so shares nothing with the code under test.
  const houston = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/Chicago',
    ...{ weekday: 'short', month: '2-digit', day: '2-digit' },
    ...{ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  });
  function read({ moment, addressKind }) {
    const part = Object.fromEntries(
      houston.formatToParts(moment).map(({ type, value }) => [type, value])
    );
    return {
      moment,
      isHome: addressKind === 'home',
      date: `${part.month}/${part.day}`,
      weekday: 'SunMonTueWedThuFriSat'.indexOf(part.weekday) / 3,
      hour: Number(part.hour) + Number(part.minute) / 60,
    };
  }

  const fits = (visit, { days, from, to }) =>
    days.includes(visit.weekday) &&
    visit.hour >= parseInt(from) &&
    visit.hour < parseInt(to);

  const mostFilled = ([window, ...rest], chosen) =>
    window
      ? Math.max(
          mostFilled(rest, chosen),
          ...chosen
            .filter((visit) => fits(visit, window))
            .map(
              (visit) =>
                1 +
                mostFilled(
                  rest,
                  chosen.filter((it) => it !== visit)
                )
            )
        )
      : 0;

  function areApart(rule, a, b) {
    const onTheClock = Math.abs(a.hour - b.hour);
    return (
      Math.abs(a.moment - b.moment) >= (rule.hoursApart ?? 0) * HOUR &&
      Math.min(onTheClock, 24 - onTheClock) >= (rule.clockHoursApart ?? 0)
    );
  }

  function fewestMoreVisits(rule, made) {
    const choices = made.reduce(
      (all, next) => [...all, ...all.map((chosen) => [...chosen, next])],
      [[]]
    );
    const keepsGaps = (chosen) =>
      chosen.every((a, at) =>
        chosen.slice(0, at).every((b) => areApart(rule, a, b))
      );
    return Math.min(
      ...choices
        .filter(keepsGaps)
        .map((chosen) =>
          Math.max(
            0,
            rule.visits - chosen.length,
            (rule.days ?? 0) - new Set(chosen.map(({ date }) => date)).size,
            (rule.atHome ?? 0) - chosen.filter(({ isHome }) => isHome).length,
            rule.windows.length - mostFilled(rule.windows, chosen)
          )
        )
    );
  }

  const upTo = (max) => fc.option(fc.integer({ min: 1, max }), { freq: 2 });
  const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;
  const anyWindow = fc.oneof(
    fc.constantFrom(morning, evening, weekend),
    fc
      .tuple(
        fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
        fc.uniqueArray(fc.nat(24), { minLength: 2, maxLength: 2 })
      )
      .map(([days, hours]) => ({
        days,
        from: clock(Math.min(...hours)),
        to: clock(Math.max(...hours)),
      }))
  );
  const anyRule = fc.record({
    visits: fc.integer({ min: 1, max: 5 }),
    days: upTo(4),
    hoursApart: upTo(36),
    clockHoursApart: upTo(5),
    atHome: upTo(3),
    windows: fc.array(anyWindow, { maxLength: 4 }),
  });
  /** Half hours of the six days around each change of the clocks. */
  const anyVisits = fc
    .constantFrom('2027-03-11T06:00Z', '2027-11-04T05:00Z')
    .chain((start) =>
      fc.array(
        fc.record({
          moment: fc.nat(6 * 48).map((n) => Date.parse(start) + (n * HOUR) / 2),
          addressKind: fc.constantFrom('home', 'work'),
        }),
        { maxLength: 10, size: 'max' }
      )
    );

  it('needs the same number of further visits', () => {
    const verdicts = { true: 0, false: 0 };
    fc.assert(
      fc.property(anyRule, anyVisits, (rule, made) => {
        const stamped = made.map(({ moment, addressKind }) => ({
          attemptedAt: stampInZone(moment, CENTRAL),
          addressKind,
        }));
        const progress = checkDiligence(rule, stamped);
        const more = fewestMoreVisits(rule, made.map(read));
        expect(progress.required - progress.counted).toBe(more);
        expect(progress.isMet).toBe(more === 0);
        expect(meetsDiligence(rule, stamped)).toBe(more === 0);
        verdicts[progress.isMet] += 1;
      }),
      { seed: 41520, numRuns: 3000 }
    );
    expect(Math.min(verdicts.true, verdicts.false)).toBeGreaterThan(300);
  });
});
