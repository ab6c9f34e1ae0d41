import { browserStore } from '@/lib/services/keyValue/browserStore';
import type { SecretStore } from '@/lib/services/types';

/** A browser has no keychain: only the origin and its CSP guard these. */
export const secretStore: SecretStore = browserStore<string>('psf-secrets');
