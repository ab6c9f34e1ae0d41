import { Platform } from 'react-native';

import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  camera,
  choose,
  control,
  gps,
  openScreen,
  press,
  resetDevice,
  returnFromSettings,
  standAt,
  type,
} from './testing/openScreen';

const { openSettings } = jest.requireMock('expo-linking');
const { Camera } = jest.requireMock('expo-camera');
const DENIED = { granted: false, canAskAgain: false };

beforeEach(resetDevice);

describe('location', () => {
  it('ignores the previous house and a null accuracy, and flags a mock', async () => {
    const { saved } = await openScreen({ minPhotos: 0 });
    await standAt(700, { accuracy: 3, agoMs: 90_000 });
    await standAt(0, { accuracy: null });
    expect(screen.getByText('Finding your position')).toBeOnTheScreen();

    await standAt(0, { mocked: true });
    await choose('Posted');
    await press('Save');
    expect(saved()).toMatchObject({ accuracyM: 8, flags: ['mockLocation'] });
    expect(gps.watchers.size).toBe(0);
  });

  it('when denied, explains, links to settings and disables Save', async () => {
    gps.answer = DENIED;
    await openScreen();
    expect(screen.getByText('Location permission is needed')).toBeOnTheScreen();
    expect(control('Save')).toBeDisabled();

    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    gps.permission = { granted: true };
    await returnFromSettings();
    await standAt(0);
    expect(screen.getByText('GPS fix held')).toBeOnTheScreen();
    expect(gps.watchers.size).toBe(1);
  });

  it('when withdrawn with the form open, keeps what was typed', async () => {
    await openScreen();
    await type('Notes', 'Blinds moved');
    gps.permission = DENIED;
    await returnFromSettings();
    expect(control('Save')).toBeDisabled();

    gps.permission = { granted: true };
    await press('Check again');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Blinds moved');
  });

  it('when approximate, explains, and still lets the server go on', async () => {
    const accuracy = Platform.select({ ios: 'reduced', android: 'coarse' });
    gps.answer = { granted: true, [Platform.OS]: { accuracy } };
    await openScreen();
    expect(screen.getByText('Precise location is off')).toBeOnTheScreen();

    await press('Continue anyway');
    await standAt(900, { accuracy: 2000 });
    expect(screen.getByText('±2 km')).toBeOnTheScreen();
  });

  it('when switched off, says that and not "denied"', async () => {
    Object.assign(gps, { isOn: false, permission: DENIED });
    await openScreen();
    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();

    await press('Save');
    expect(screen.getByText('Wait for a GPS fix')).toBeOnTheScreen();
    expect(screen.getByText(/Turn on Location/)).toBeOnTheScreen();
  });

  it('asks after a dismissed prompt, but not on each return from one', async () => {
    gps.permission = DENIED;
    const prompt = jest.fn((answer) => answer(DENIED));
    gps.answer = { then: prompt };
    await openScreen();
    await returnFromSettings();
    expect(prompt).toHaveBeenCalledTimes(1);

    gps.answer = { granted: true };
    await press('Check again');
    await standAt(0);
    expect(screen.getByText('GPS fix held')).toBeOnTheScreen();
  });

  it('waits for the prompt’s answer, even if the app returns first', async () => {
    let allow;
    gps.answer = new Promise((resolve) => (allow = resolve));
    await openScreen();
    await returnFromSettings();
    await act(async () => allow({ granted: true }));
    await standAt(0);
    expect(screen.getByText('GPS fix held')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('takes photos in a row, and closes itself at the minimum', async () => {
    await openScreen({ minPhotos: 2 });
    await press('Take photo');
    await press('Light on');
    expect(screen.getByTestId('lit')).toBeOnTheScreen();
    await press('Shutter');
    await press('Shutter');

    expect(screen.queryByLabelText('Shutter')).toBeNull();
    expect(screen.getByText('2 of 2 taken')).toBeOnTheScreen();
    expect(camera.written).toEqual(['1536x2048 jpeg', '1536x2048 jpeg']);
    expect(camera.heldImages).toBe(0);
  });

  it('says when a photo failed, and takes the next', async () => {
    await openScreen();
    await press('Take photo');
    camera.isFailing = true;
    await press('Shutter');
    expect(screen.getByText('The photo was not kept')).toBeOnTheScreen();
    camera.isFailing = false;
    await press('Shutter');
    expect(screen.getByText('1 of 1 taken')).toBeOnTheScreen();
  });

  it('closes once the photo is kept, if Done was pressed meanwhile', async () => {
    await openScreen({ minPhotos: 2 });
    await press('Take photo');
    fireEvent.press(control('Shutter'));
    await press('Done');
    expect(screen.queryByLabelText('Shutter')).toBeNull();
    expect(screen.getByText('1 of 2 taken')).toBeOnTheScreen();
  });

  it('removes a photo only after a question', async () => {
    await openScreen();
    await press('Take photo');
    await press('Shutter');
    await press('Remove photo 1');
    expect(screen.getByText('1 of 1 taken')).toBeOnTheScreen();
    await press('Remove');
    expect(screen.getByText('0 of 1 taken')).toBeOnTheScreen();
  });

  it.each(['granted', 'denied'])(
    'asks once when "Only this time" has expired, and is then %s',
    async (status) => {
      camera.status = 'denied';
      let answer;
      const prompt = jest
        .spyOn(Camera, 'requestCameraPermissionsAsync')
        .mockClear()
        .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
      const help = () => screen.queryByText('Camera permission is needed');
      await openScreen();
      await returnFromSettings();
      expect(help()).toBeNull();

      camera.status = status;
      await act(async () => answer({ granted: status === 'granted' }));
      await returnFromSettings();
      expect(help() !== null).toBe(status === 'denied');
      expect(prompt).toHaveBeenCalledTimes(1);
    }
  );

  it('when denied, disables Save only while a photo is needed', async () => {
    camera.status = 'denied';
    await openScreen({ appliesTo: 'nonservice', minPhotos: 0 });
    await choose('Posted');
    expect(screen.getByText('Camera permission is needed')).toBeOnTheScreen();
    expect(control('Save')).toBeDisabled();
    await choose('Non-service');
    expect(control('Save')).toBeEnabled();

    await choose('Posted');
    camera.status = 'granted';
    await returnFromSettings();
    expect(control('Save')).toBeEnabled();
  });
});
