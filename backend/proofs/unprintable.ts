// Characters that no font of a proof has, such as an emoji or a Thai letter.
import type { MissingItem } from '@psf/core';

import { type ProofContent, closingHas, currentLicenses } from './content';
import { describeUnprintable } from './words/standIns';

type Texts = Record<string, [where: string, ...texts: string[]]>;

const faultsIn = (source: MissingItem['source'], fields: Texts) =>
  Object.entries(fields).flatMap(([field, [where, ...texts]]) => {
    const fault = describeUnprintable(texts.join(' '));
    const message = `In ${where}, replace ${fault}`;
    return fault ? { source, field, message } : [];
  });

/**
 * A caption or a signer's name must be readable, and either can be retyped. The
 * text of an attempt or a mailing is a record, and so prints with stand-ins.
 */
export function listUnprintable(content: ProofContent): MissingItem[] {
  const { facts, signer, company, wording } = content;
  const { caption } = facts;
  return [
    ...faultsIn('job', {
      court: ['the court', caption.court],
      plaintiff: ['the plaintiff', caption.plaintiff],
      defendant: ['the defendant', caption.defendant],
      caseNumber: ['the case number', caption.caseNumber],
    }),
    ...faultsIn('company', {
      name: [
        'the company’s details',
        company.name,
        company.address,
        company.phone,
        company.license,
      ],
    }),
    ...faultsIn('user', { name: ['your name', signer.name] }),
    ...faultsIn('profile', {
      address: [
        'your address',
        closingHas(wording, 'address') ? signer.address : '',
      ],
      licenses: [
        'your license',
        ...currentLicenses(content).map((it) => it.number),
      ],
    }),
    ...faultsIn('wording', { closing: ['the closing', wording.closing] }),
  ];
}
