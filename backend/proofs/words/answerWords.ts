// How a proof words each answer of the catalogue.
import type { CatalogueField, FIELD_CATALOGUE } from '@psf/core';

type ChoicesOf<Field extends CatalogueField> =
  (typeof FIELD_CATALOGUE)[Field] extends { choices: readonly (infer Choice)[] }
    ? Choice & string
    : 'yes' | 'no';

type WordsOf<Field extends CatalogueField> = {
  /** As in "Add the height". It also leads a value that has no words here. */
  name: string;
} & ((typeof FIELD_CATALOGUE)[Field]['kind'] extends 'text' | 'number'
  ? object
  : { says: Record<ChoicesOf<Field>, string> });

/** In a sentence, PERSON is whoever took the papers, or else whoever was there. */
export const ANSWER_WORDS: { [Field in CatalogueField]: WordsOf<Field> } = {
  nonServiceCause: {
    name: 'the cause',
    says: {
      moved: 'I learned that the recipient had moved',
      unknownThere: 'The recipient was not known at that address',
      noSuchAddress: 'I found no such address',
      noAccess: 'I could not gain access',
      businessClosed: 'The business was closed',
      deceased: 'I learned that the recipient had died',
      evading: 'The recipient appeared to be evading service',
      notKnown: 'I do not know the cause',
    },
  },
  newAddress: { name: 'the new address that I learned' },
  personServed: { name: 'the person’s name' },
  personTitle: { name: 'the person’s title' },
  relationship: {
    name: 'the relationship to the recipient',
    says: {
      spouse: 'PERSON is the recipient’s spouse',
      parent: 'PERSON is the recipient’s parent',
      child: 'PERSON is the recipient’s child',
      relative: 'PERSON is a relative of the recipient',
      roommate: 'PERSON is the recipient’s roommate',
      coworker: 'PERSON is the recipient’s coworker',
      other: 'I noted the relationship to the recipient as “other”',
    },
  },
  capacity: {
    name: 'the capacity in which the person was served',
    says: {
      individual: 'PERSON took the papers as an individual',
      resident: 'PERSON took the papers as a resident of that address',
      registeredAgent:
        'PERSON took the papers as the recipient’s registered agent',
      officer: 'PERSON took the papers as an officer of the business',
      inCharge: 'PERSON took the papers as the person in charge',
      other: 'I noted the capacity in which the papers were taken as “other”',
    },
  },
  identifiedBy: {
    name: 'how the person was identified',
    says: {
      statedName: 'PERSON identified themselves to me by name',
      photoId: 'I identified PERSON by photo identification',
      photograph: 'I identified PERSON from a photograph',
      thirdParty: 'Another person identified PERSON to me',
      known: 'PERSON is known to me',
    },
  },
  livesHere: {
    name: 'whether the person lives at the address',
    says: {
      yes: 'PERSON lives at that address',
      no: 'PERSON does not live at that address',
    },
  },
  usualAbode: {
    name: 'whether this is the recipient’s usual home',
    says: {
      yes: 'That address is the recipient’s usual place of abode',
      no: 'That address is not the recipient’s usual place of abode',
    },
  },
  toldContents: {
    name: 'whether the person was told what the papers are',
    says: {
      yes: 'I informed PERSON of the contents of the papers',
      no: 'I did not tell PERSON what the papers are',
    },
  },
  description: { name: 'the description' },
  sex: {
    name: 'the person’s sex',
    says: { female: 'female', male: 'male', unsure: 'not certain' },
  },
  race: {
    name: 'the person’s race',
    says: {
      asian: 'Asian',
      black: 'Black',
      hispanic: 'Hispanic',
      middleEastern: 'Middle Eastern',
      nativeAmerican: 'Native American',
      pacificIslander: 'Pacific Islander',
      white: 'White',
      unsure: 'not certain',
    },
  },
  skinColor: {
    name: 'the person’s skin color',
    says: {
      light: 'light',
      medium: 'medium',
      olive: 'olive',
      brown: 'brown',
      dark: 'dark',
    },
  },
  age: { name: 'the person’s approximate age' },
  height: {
    name: 'the person’s height',
    says: {
      under60in: 'under 5 ft',
      from60in: '5 ft to 5 ft 3 in',
      from64in: '5 ft 4 in to 5 ft 8 in',
      from69in: '5 ft 9 in to 6 ft',
      over72in: 'over 6 ft',
    },
  },
  weight: {
    name: 'the person’s weight',
    says: {
      under100lb: 'under 100 lb',
      from100lb: '100 to 130 lb',
      from131lb: '131 to 160 lb',
      from161lb: '161 to 200 lb',
      over200lb: 'over 200 lb',
    },
  },
  hair: {
    name: 'the person’s hair',
    says: {
      black: 'black',
      brown: 'brown',
      blond: 'blond',
      red: 'red',
      gray: 'gray',
      bald: 'bald',
      other: 'other',
    },
  },
  features: { name: 'the person’s other features' },
  postedWhere: {
    name: 'where the papers were posted',
    says: {
      frontDoor: 'I posted the papers on the front door',
      sideDoor: 'I posted the papers on a side door',
      gate: 'I posted the papers on the gate',
      other: 'I noted the place of posting as “other”',
    },
  },
  doorColor: { name: 'the color of the door' },
  courtOrder: {
    name: 'whether a court order allowed it',
    says: {
      yes: 'A court order allowed this manner of service',
      no: 'I did not act under a court order',
    },
  },
  spokeWith: { name: 'the person with whom I spoke' },
  vehicles: { name: 'the vehicles that I saw' },
  militaryStatus: {
    name: 'the recipient’s military status',
    says: {
      notServing: 'I noted the recipient’s military status as not serving',
      activeDuty: 'I noted the recipient’s military status as active duty',
      notKnown: 'I do not know the recipient’s military status',
    },
  },
  copyMarked: {
    name: 'whether the copy was marked',
    says: {
      yes: 'I marked the date and time on the copy',
      no: 'I did not mark the date and time on the copy',
    },
  },
  notes: { name: 'the notes' },
};
