// Rules that an office can ask for, to start from. They claim no compliance.
// A job has no kind of case, so what holds only for evictions or consumer debt
// is never a rule here: it would bind every job in the state.
import { EXCEPTION_KINDS } from '../common/outcomes';
import { mergeRules } from './merge';
import { RULE_TARGETS, type RuleInput, type RuleTarget } from './rule';

interface StarterSet {
  rules: Partial<Record<RuleTarget, Partial<RuleInput> & { source: string }>>;
  /** What the office must see to itself. */
  leftOut: string[];
}

const SUNDAY = [0];
const WHO_TOOK_THEM = ['personServed', 'relationship'];
const ILLINOIS_DESCRIPTION = ['sex', 'race', 'age'];
const NEW_YORK_DESCRIPTION = [
  ...['sex', 'race', 'skinColor', 'age'],
  ...['height', 'weight', 'hair', 'features'],
];

const SUGGESTED_MAILING_DAYS = 3;
const SUGGESTED_MAILING = `The law sets no deadline, so ${SUGGESTED_MAILING_DAYS} days is only our suggestion.`;
const UNCHECKED = 'Not checked against the law’s own text:';

const STARTER_SETS: Record<string, StarterSet> = {
  CA: {
    rules: {
      any: {
        exceptions: [...EXCEPTION_KINDS],
        source:
          'California AB 747, from 2027: the proof of a summons shows a stamped photo of the door from every visit. A detailed statement covers having no signal, reaching only the entrance, or danger.',
      },
      service: {
        diligence: { visits: 3, days: 3, clockHoursApart: 1 },
        source:
          'California CCP 415.20 and 415.45: three visits, each on its own day and at its own time. The law sets no gap, so 1 hour is only our suggestion. Evictions and consumer debt also need a visit at home, which this rule does not ask for.',
      },
      personal: {
        requiredFields: ['capacity'],
        source:
          'California CCP 417.10: the proof gives the capacity in which the person was served.',
      },
      substitute: {
        requiredFields: [...WHO_TOOK_THEM, 'capacity'],
        minRecipientAge: 18,
        mailWithinDays: SUGGESTED_MAILING_DAYS,
        source: `California CCP 415.20 and 417.10: an adult takes the papers, the proof gives their capacity, and a copy is mailed. ${SUGGESTED_MAILING}`,
      },
      posted: {
        requiredFields: ['postedWhere'],
        mailWithinDays: SUGGESTED_MAILING_DAYS,
        source: `California CCP 415.45: a copy is mailed after a posting. ${SUGGESTED_MAILING}`,
      },
    },
    leftOut: [
      'Evictions and consumer debt: one of the three visits must be at the home.',
    ],
  },
  FL: {
    rules: {
      service: {
        noServiceDays: SUNDAY,
        source: 'Florida Statutes 48.20: papers are not served on a Sunday.',
      },
      substitute: {
        requiredFields: WHO_TOOK_THEM,
        minRecipientAge: 15,
        mustBeYes: ['livesHere', 'toldContents', 'usualAbode'],
        source:
          'Florida Statutes 48.031: at the recipient’s usual home, a resident of 15 or older takes the papers and is told what they are.',
      },
    },
    leftOut: [
      `Evictions: two visits, 6 hours apart, come before a posting. ${UNCHECKED} both numbers.`,
    ],
  },
  IL: {
    rules: {
      personal: {
        requiredFields: ILLINOIS_DESCRIPTION,
        source:
          '735 ILCS 5/2-203: the proof gives the sex, race and rough age of whoever took the papers.',
      },
      substitute: {
        requiredFields: [...WHO_TOOK_THEM, ...ILLINOIS_DESCRIPTION],
        minRecipientAge: 13,
        mustBeYes: ['toldContents'],
        mailWithinDays: SUGGESTED_MAILING_DAYS,
        source: `735 ILCS 5/2-203: someone of 13 or older takes the papers and is told what they are, the proof gives their sex, race and rough age, and a copy is mailed. ${SUGGESTED_MAILING}`,
      },
    },
    leftOut: [],
  },
  NY: {
    rules: {
      service: {
        noServiceDays: SUNDAY,
        source:
          'New York General Business Law 11: papers are not served on a Sunday.',
      },
      personal: {
        requiredFields: NEW_YORK_DESCRIPTION,
        source: `New York CPLR 306: the proof describes whoever took the papers. ${UNCHECKED} race.`,
      },
      substitute: {
        requiredFields: [...WHO_TOOK_THEM, ...NEW_YORK_DESCRIPTION],
        mailWithinDays: 20,
        source: `New York CPLR 306 and 308: the proof describes whoever took the papers, and a copy is mailed. No age is fixed. ${UNCHECKED} race, and the 20 days. Evictions allow only 1 day, which this rule does not ask for.`,
      },
      posted: {
        requiredFields: ['postedWhere'],
        diligence: { visits: 3, clockHoursApart: 2 },
        mailWithinDays: 20,
        source: `New York CPLR 308: earlier visits come first, and a copy is mailed. The law sets no number or gap, so 3 visits and 2 hours are only our suggestion. ${UNCHECKED} the 20 days, and that three varied visits have been accepted. Evictions allow only 1 day to mail, which this rule does not ask for.`,
      },
    },
    leftOut: [
      'Evictions: the copy is mailed within 1 day, not 20 (RPAPL 735).',
    ],
  },
  TX: {
    rules: {
      service: {
        noServiceDays: SUNDAY,
        source: `Texas Rule of Civil Procedure 6: papers are not served on a Sunday. ${UNCHECKED} all of this.`,
      },
      substitute: {
        requiredFields: WHO_TOOK_THEM,
        minRecipientAge: 17,
        mustBeYes: ['courtOrder'],
        source:
          'Texas Rule of Civil Procedure 106: a court must allow it, and whoever takes the papers is older than 16, so at least 17. The judge decides how many visits come first.',
      },
      posted: {
        requiredFields: ['postedWhere'],
        mustBeYes: ['courtOrder'],
        source:
          'Texas Rule of Civil Procedure 106: a court must allow it. The judge decides how many visits come first.',
      },
    },
    leftOut: [
      'Earlier visits: each judge decides how many come before a substitute or a posting.',
    ],
  },
};

export const STARTER_STATES = Object.keys(STARTER_SETS);

/** The same in every release, so that no office is given a rule twice. */
function starterId(state: string, target: RuleTarget) {
  const letters = [...`${state}${target}`.padEnd(6).slice(0, 6)];
  const hex = letters.map((letter) => letter.charCodeAt(0).toString(16));
  return `57a27e25-0000-4000-8000-${hex.join('')}`;
}

export type StarterRule = RuleInput & { id: string };

// Any rule that fits replaces the defaults, so each of these repeats them.
const { minPhotos, maxAccuracyM } = mergeRules([], 'personal');

/** Takes a state's code. Both lists are empty for a state that has no set. */
export function startersFor(state: string) {
  const set = STARTER_SETS[state];
  const rules = RULE_TARGETS.flatMap((appliesTo): StarterRule[] => {
    const parts = set?.rules[appliesTo];
    if (!parts) return [];
    const defaults = {
      requiredFields: [],
      minPhotos: minPhotos.value,
      maxAccuracyM: maxAccuracyM.value,
    };
    const id = starterId(state, appliesTo);
    return [{ ...defaults, ...parts, id, state, appliesTo }];
  });
  return { rules, leftOut: set?.leftOut ?? [] };
}
