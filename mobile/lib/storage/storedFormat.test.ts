import { expect, it } from 'vitest';
import { object, string } from 'yup';

import { StoredFormat } from './storedFormat';

const addCity = (value) => ({ ...value, city: 'Houston' });
const joinAddress = ({ street, city }) => ({ address: `${street}, ${city}` });

const first = new StoredFormat({ migrations: [] });
const second = new StoredFormat({ migrations: [addCity] });
const third = new StoredFormat({
  migrations: [addCity, joinAddress],
  schema: object({ address: string().required() }),
});

it.each([
  [first, { street: '1 Main St' }, '1 Main St, Houston'],
  [second, { street: '1 Main St', city: 'Katy' }, '1 Main St, Katy'],
  [third, { address: '2 Elm St, Waco' }, '2 Elm St, Waco'],
])('runs only the steps that a value lacks (%#)', (format, value, address) => {
  expect(third.decode(format.encode(value))).toEqual({ address });
});

it('does not read what a later release wrote', () => {
  expect(first.decode(second.encode({ street: '1 Main St' }))).toBeNull();
});

it.each([
  null,
  '{"version":3,"val',
  '{"value":{"address":"x"}}',
  '{"version":0,"value":{"address":"x"}}',
  '{"version":2,"value":null}',
  '{"version":3,"value":{}}',
])('does not read %s', (text) => expect(third.decode(text)).toBeNull());
