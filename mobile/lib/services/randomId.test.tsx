import { randomBytes, randomId } from './randomId';

test('ids are distinct lower-case UUIDs', () => {
  expect(randomId()).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
  expect(randomId()).not.toBe(randomId());
});

test('salts never come from Math.random, even in development', () => {
  const weak = jest.spyOn(Math, 'random');
  expect(randomBytes(16)).toHaveLength(16);
  expect(randomBytes(16)).not.toEqual(randomBytes(16));
  expect(weak).not.toHaveBeenCalled();
});
