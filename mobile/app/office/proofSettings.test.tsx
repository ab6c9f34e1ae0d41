import { fireEvent, screen } from '@testing-library/react-native';

import { backAtTheList, office, open, press, type } from './testing/openOffice';

it('inserts a field at a phone’s caret', async () => {
  await open('Wording', { jurisdiction: 'OH' });
  await type('Closing', 'I, , swear it.');
  fireEvent(screen.getByLabelText('Closing'), 'selectionChange', {
    nativeEvent: { selection: { start: 3, end: 3 } },
  });
  await press('Insert {name}');
  expect(screen.getByText('I, Ana Ruiz, swear it.')).toBeTruthy();
  await press('Save');

  await backAtTheList();
  expect(await office.listWordings()).toContainEqual(
    expect.objectContaining({
      jurisdiction: 'OH',
      closing: 'I, {name}, swear it.',
    })
  );
});
