import type { KeyValueStore } from '@/lib/services/types';

import { browserStore } from './browserStore';

// Asks the browser not to evict this origin's data when the disk runs low.
void navigator.storage?.persist();

export const keyValue: KeyValueStore = browserStore<string>('psf-records');
