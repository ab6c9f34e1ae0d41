import { expect, it } from 'vitest';

import { mergeFields } from './forms';
import { fieldsToSend, withOwnSaves } from './partialEdits';

const opened = { name: 'Bayou Process', address: '1 Elm St', phone: '' };
const lost = [{ address: '2  Oak St\nHouston' }];

it('sends what changed, and what a save with no reply may have changed', () => {
  const mine = { ...opened, phone: '555' };
  expect(fieldsToSend(opened, mine, [])).toEqual({ phone: '555' });
  expect(fieldsToSend(opened, mine, lost)).toEqual({
    address: '1 Elm St',
    phone: '555',
  });
});

const changeBackOver = (stored) =>
  mergeFields(withOwnSaves(opened, stored, lost), opened, stored);

it('undoes its own save, however the backend tidied it', () => {
  expect(changeBackOver({ ...opened, address: '2 Oak St, Houston' })).toEqual({
    values: opened,
    hasNews: false,
  });
});

it('does not undo what a colleague saved after it', () => {
  const theirs = { ...opened, address: '3 Ash St' };
  expect(changeBackOver(theirs)).toEqual({ values: theirs, hasNews: true });
});
