import { randomId } from './randomId';

test('ids are distinct lower-case UUIDs', () => {
  expect(randomId()).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
  expect(randomId()).not.toBe(randomId());
});
