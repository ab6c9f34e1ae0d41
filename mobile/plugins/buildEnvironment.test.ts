import { afterEach, expect, test, vi } from 'vitest';

import eas from '../eas.json';
import { apiUrl, firebaseFiles } from './buildEnvironment';

function build(profile, address) {
  vi.stubEnv('PSF_BUILD', eas.build[profile].env.PSF_BUILD);
  vi.stubEnv('PSF_API_URL', address);
}

afterEach(() => vi.unstubAllEnvs());

test.each([
  'https://field.example.com',
  ' HTTPS://Field.Example.com/ ',
  'https://field.example.com/api',
  'https://field.example.com:443/api/',
])('reads %j as the same backend', (address) => {
  build('production', address);
  expect(apiUrl()).toBe('https://field.example.com/api');
});

test.each(['preview', 'production'])(
  'a %s build refuses plain HTTP',
  (profile) => {
    build(profile, 'http://field.example.com');
    expect(apiUrl).toThrow('must start with https://');
  }
);

test.each([
  undefined,
  ' ',
  'field.example.com',
  'localhost:4000',
  'https://field.example.com/v2',
  'https://me:secret@field.example.com',
])('a production build refuses the address %j', (address) => {
  build('production', address);
  expect(apiUrl).toThrow('Set PSF_API_URL');
});

test('a development build may use plain HTTP, and needs no address', () => {
  build('development', 'http://127.0.0.1:4100');
  expect(apiUrl()).toBe('http://127.0.0.1:4100/api');
  build('development', undefined);
  expect(apiUrl()).toBe('http://localhost:4000/api');
});

test('Firebase takes both files or neither', () => {
  vi.stubEnv('GOOGLE_SERVICES_JSON', '');
  vi.stubEnv('GOOGLE_SERVICE_INFO_PLIST', '');
  expect(firebaseFiles()).toBeNull();
  vi.stubEnv('GOOGLE_SERVICES_JSON', 'a.json');
  expect(firebaseFiles).toThrow('or neither');
  vi.stubEnv('GOOGLE_SERVICE_INFO_PLIST', 'b.plist');
  expect(firebaseFiles()).toEqual({ android: 'a.json', ios: 'b.plist' });
});
