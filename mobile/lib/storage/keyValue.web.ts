import { browserStore } from '@/lib/services/browserStore';
import type { KeyValueStore } from '@/lib/services/types';

// Asks the browser not to evict this origin's data when the disk runs low.
void navigator.storage?.persist();

export const keyValue: KeyValueStore = browserStore<string>('psf-records');
