import { vi } from 'vitest';

import { MINUTE } from '@/testing/simulation/events';

import { placeOf } from './formPlaces';
import { north } from './openForm';

const MS_PER_METRE = 70;

const clocks = new Map();

/** `YYYY-MM-DDTHH:mm` in a zone, from Node's zone data and not the app's. */
export function doorTime(moment, timeZone) {
  const style = { timeZone, dateStyle: 'short', timeStyle: 'short' };
  if (!clocks.has(timeZone))
    clocks.set(timeZone, new Intl.DateTimeFormat('sv-SE', style));
  return clocks.get(timeZone).format(moment).replace(' ', 'T');
}

/**
 * Where the phone really is, and everything that it has been told. Places are
 * metres north of the door, and times are those of the phone's clock.
 */
export class FormWorld {
  metres = 0;
  clockErrorMs = 0;
  /** Rises each time the form is opened again. */
  opening = 0;
  readings = [];

  constructor(setting, form) {
    this.setting = setting;
    this.form = form;
    this.lastContact = Date.now();
  }

  now() {
    const { metres, opening } = this;
    return {
      metres,
      opening,
      at: Date.now(),
      isClockBehind: this.lastContact - Date.now() > 5 * MINUTE,
      readingCount: this.readings.length,
    };
  }

  /** The rule and time zone that are due at the address on the screen. */
  get place() {
    const { basis, fix } = this.form.state.draft;
    const reading = this.readings.find(({ lat }) => lat === fix?.lat);
    return placeOf(this.setting, basis, reading?.toldMetres);
  }

  /** A reading is off by half of its accuracy, to each side in turn. */
  read(accuracyM, isMocked = false) {
    const side = this.readings.length % 2 ? -1 : 1;
    const toldMetres = this.metres + (side * accuracyM) / 2;
    const lat = north(toldMetres);
    this.readings.push({ ...this.now(), toldMetres, lat, accuracyM, isMocked });
    this.form.standAt(toldMetres, accuracyM, isMocked);
  }

  readMocked() {
    this.read(5, true);
  }

  readInvalid() {
    this.form.standAt(9000, -1);
  }

  wait(ms) {
    vi.advanceTimersByTime(ms);
  }

  moveUnseenTo(metres) {
    this.wait(Math.abs(metres - this.metres) * MS_PER_METRE);
    this.metres = metres;
  }

  moveTo(metres) {
    this.moveUnseenTo(metres);
    this.read(5);
  }

  setClockError(ms) {
    vi.setSystemTime(Date.now() - this.clockErrorMs + ms);
    this.clockErrorMs = ms;
  }
}
