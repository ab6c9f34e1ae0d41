import { browserStore } from './browserStore';
import type { SecretStore } from './types';

/** A browser has no keychain: only the origin and its CSP guard these. */
export const secretStore: SecretStore = browserStore<string>('psf-secrets');
