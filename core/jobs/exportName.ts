import { fold } from '../common/text';
import { stampWithOffset } from '../common/time';
import type { ExportFormat } from './jobFilter';

const MAX_NAME_LENGTH = 40;

/** Such as `jobs-bayou-legal-2027-01-05.xlsx`. The client's name may be empty. */
export function exportNameOf(clientName: string, format: ExportFormat) {
  const client = fold(clientName).slice(0, MAX_NAME_LENGTH);
  const words = client.match(/[a-z\d]+/g) ?? [];
  const today = stampWithOffset(Date.now()).slice(0, 10);
  return `${['jobs', ...words, today].join('-')}.${format}`;
}
