import type { ProofDocument } from '@psf/core';

import type { Page } from '../marks';
import { captionBlocks } from './caption';
import { endingBlocks } from './ending';
import { exhibitBlocks } from './exhibits';
import { footerMaker } from './margins';
import { paginate } from './paginate';
import { paragraphBlocks } from './paragraphs';
import { COMPACT, ROOMY, type Spacing } from './styles';

/** In a longer text, one page more or less does not matter. */
const MOST_PAGES_TIGHTENED = 3;

const setWith = (document: ProofDocument, spacing: Spacing) =>
  paginate([
    ...captionBlocks(document, spacing),
    ...paragraphBlocks(document, spacing),
    ...endingBlocks(document, spacing),
  ]);

/** The text is set closer if that saves a page, so that most proofs take one. */
function swornPages(document: ProofDocument) {
  const roomy = setWith(document, ROOMY);
  if (roomy.length === 1 || roomy.length > MOST_PAGES_TIGHTENED) return roomy;
  const compact = setWith(document, COMPACT);
  return compact.length < roomy.length ? compact : roomy;
}

/** The pages are the same for a draft and a signed copy, and for any photos. */
export function layOut(document: ProofDocument): Page[] {
  const pages = [
    ...swornPages(document),
    ...paginate(exhibitBlocks(document.exhibits)),
  ];
  const footerOf = footerMaker(document);
  return pages.map((page, index) => [
    ...page,
    ...footerOf(index + 1, pages.length),
  ]);
}
