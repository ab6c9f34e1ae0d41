import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Process Server Field',
  slug: 'process-server-field',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.PSF_API_URL ?? 'http://localhost:4000/api',
    hasMapsKey: false,
    hasFirebase: false,
  },
};

export default config;
