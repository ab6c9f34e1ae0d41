import { AccessibilityInfo } from 'react-native';

import { screen } from '@testing-library/react-native';

import { FIELD_CATALOGUE } from '@psf/core';

import * as inputModule from '@/components/ui/Input';

import {
  choose,
  control,
  isFormOpen,
  openAgain,
  openScreen,
  press,
  resetDevice,
  standAt,
  type,
} from './testing/openScreen';

const NO_PHOTO = { minPhotos: 0 };

beforeEach(resetDevice);
afterEach(() => jest.restoreAllMocks());

describe('the rules', () => {
  it('block Save, and say what is missing in words and aloud', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const { saved } = await openScreen({
      minPhotos: 2,
      requiredFields: ['description'],
    });
    await standAt(0);
    await choose('Served personally');
    await press('Take photo');
    await press('Shutter');
    await press('Done');
    expect(screen.queryAllByRole('alert')).toEqual([]);

    await press('Save');
    expect(saved()).toBeUndefined();
    expect(screen.getByText('Take 1 more photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveProp(
      'aria-invalid',
      true
    );
    expect(announce).toHaveBeenCalledWith('Still needed: 1 photo, Description');
  });

  it('change the fields with the outcome', async () => {
    const question = 'Gate code [a.b]?';
    const { saved } = await openScreen({
      ...NO_PHOTO,
      appliesTo: 'service',
      requiredFields: ['livesHere', question],
    });
    await standAt(0);
    await choose('Non-service');
    expect(screen.queryByLabelText(question)).toBeNull();

    await choose('Substitute');
    await choose('No');
    await type(question, '1234');
    await press(/More details/);
    await choose('Spouse');
    await press('Save');
    expect(saved().details).toEqual([
      { field: 'livesHere', value: 'no' },
      { field: question, value: '1234' },
      { field: 'relationship', value: 'spouse' },
    ]);
    expect(isFormOpen()).toBe(false);
  });

  it('take a note and a confirmation for an under-age substitute', async () => {
    const { saved } = await openScreen({ ...NO_PHOTO, minRecipientAge: 16 });
    await standAt(0);
    await choose('Substitute');
    await type('Approximate age', '14');
    await press('Save');
    expect(screen.getByText(/Write a note/)).toBeOnTheScreen();

    await type('Notes', 'Nobody else was home');
    await press('Save');
    expect(saved()).toBeUndefined();
    await press('Confirm and save');
    expect(saved().flags).toEqual(['underAge']);
  });

  it('fill in the recipient’s name with one tap', async () => {
    await openScreen({ requiredFields: ['personServed'] });
    await choose('Served personally');
    await press('Use Maria Alvarez');
    expect(screen.getByLabelText('Person served')).toHaveDisplayValue(
      'Maria Alvarez'
    );
  });
});

it('takes a number field’s keypad and error from its own range', async () => {
  jest.replaceProperty(FIELD_CATALOGUE, 'vehicles', {
    kind: 'number',
    offeredFor: [],
    range: { min: -5, max: 500, example: 2 },
  });
  await openScreen({ requiredFields: ['age', 'vehicles'] });
  await choose('Substitute');

  for (const [label, inputMode, error] of [
    ['Approximate age', 'numeric', 'up to 120, such as 35'],
    ['Vehicles seen', 'text', 'from -5 to 500, such as 2'],
  ]) {
    await type(label, '501');
    expect(screen.getByLabelText(label)).toHaveProp('inputMode', inputMode);
    expect(
      screen.getByText(`Enter one whole number ${error}`)
    ).toBeOnTheScreen();
  }
});

it('redraws no other field on a keystroke or a GPS reading', async () => {
  const drawn = jest.spyOn(inputModule, 'Input');
  await openScreen({ requiredFields: ['personServed', 'description', 'age'] });
  await standAt(0);
  await choose('Served personally');
  await press('Save');

  drawn.mockClear();
  await type('Description', 'T');
  await standAt(5);
  const labels = drawn.mock.calls.map(([{ label }]) => label);
  expect([...new Set(labels)]).toEqual(['Description']);
});

describe('leaving', () => {
  it('keeps no draft of a form that was only looked at', async () => {
    const { phone } = await openScreen();
    await standAt(0);
    await press('Back');
    expect(phone.outbox.snapshot().drafts).toEqual([]);
  });

  it('keeps a draft, to resume or discard', async () => {
    const { phone } = await openScreen();
    await type('Notes', 'Dog in the ya');
    await press('Back');
    await openAgain();
    await press('Resume');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Dog in the ya');

    await press('Back');
    await openAgain();
    await press('Discard');
    await press('Discard draft');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
    expect(phone.outbox.snapshot().drafts).toEqual([]);
  });

  it('asks first when the draft could not be stored', async () => {
    const { phone } = await openScreen();
    phone.device.keyValue.set = () => Promise.reject(new Error('Disk full'));
    await type('Notes', 'Dog in the yard');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByText('This draft is not stored yet')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  async function saveAndEdit() {
    const opened = await openScreen(NO_PHOTO);
    await standAt(0);
    await choose('Posted');
    await press('Save');
    await openAgain({ attemptId: opened.saved().id });
    await type('Notes', 'Taped up');
    return opened;
  }

  it('is saved over the attempt', async () => {
    const { saved } = await saveAndEdit();
    expect(control('Posted', 'radio')).toBeChecked();
    await press('Save');
    expect(saved().notes).toBe('Taped up');
    expect(isFormOpen()).toBe(false);
  });

  it('is dropped only after a question, and lets the upload go on', async () => {
    const { phone, saved } = await saveAndEdit();
    const { id } = saved();
    await press('Back');
    expect(isFormOpen()).toBe(true);
    await press('Discard');
    expect(saved().notes).toBe('');

    await phone.setOffline(false);
    await openAgain({ attemptId: id });
    expect(screen.getByText(/can no longer be edited/)).toBeOnTheScreen();
  });
});
