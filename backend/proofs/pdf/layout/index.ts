import type { ProofDocument } from '@psf/core';

import type { Page } from '../marks';
import { captionBlocks } from './caption';
import { endingBlocks } from './ending';
import { exhibitBlocks } from './exhibits';
import { footerMaker } from './margins';
import { paginate } from './paginate';
import { paragraphBlocks } from './paragraphs';

/** The pages are the same for a draft and a signed copy, and for any photos. */
export function layOut(document: ProofDocument): Page[] {
  const pages = paginate([
    ...captionBlocks(document),
    ...paragraphBlocks(document),
    ...endingBlocks(document),
    ...exhibitBlocks(document.exhibits),
  ]);
  const footerOf = footerMaker(document);
  return pages.map((page, index) => [
    ...page,
    ...footerOf(index + 1, pages.length),
  ]);
}
