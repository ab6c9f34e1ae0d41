// A proof as words. The PDF and the app's text view both lay this out.

export interface ProofCaption {
  court: string;
  plaintiff: string;
  /** Empty in a case with one party, such as "In re Estate of Lee". */
  defendant: string;
  /** With its label: "Cause No. 2026-01234". */
  caseNumber: string;
}

export interface AttemptRow {
  number: number;
  /** Weekday, date, time and zone. */
  when: string;
  address: string;
  /** The result first, and then the answers, notes and statements. */
  result: string[];
}

export interface ProofParagraph {
  /** It can hold line breaks, as can any text that a user typed. */
  text: string;
  /** A list that the text introduces. */
  items?: string[];
  /** A table that the text introduces. */
  attempts?: AttemptRow[];
}

export interface ProofExhibit {
  /** "Exhibit 2" */
  title: string;
  /** Which attempt the photo belongs to. */
  description: string;
  /** The lines that the picture bears: its date and time, and its position. */
  stamp: string[];
  photo: { id: string; sha256: string };
}

export interface ProofDocument {
  title: string;
  caption: ProofCaption;
  opening: string;
  /** Numbered from 1. */
  paragraphs: ProofParagraph[];
  /** Stands directly above the signature. */
  closing: string;
  /** The lines under the signature, the signer's name first. */
  signer: string[];
  /** The lines that a notary fills in. The last is under the notary's signature. */
  notary: string[] | null;
  exhibits: ProofExhibit[];
}

/** Printed on a copy for ink, so that it can be told from one of other words. */
export const copyReferenceOf = (contentHash: string) =>
  `Ref. ${contentHash.slice(0, 6).toUpperCase()}`;
