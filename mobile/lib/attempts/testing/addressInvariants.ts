import { ensure, ensureSame } from './ensure';
import { HOME, UNSENT, pinsNear, streetsOf } from './formPlaces';
import { UNSENT_ADDRESS } from './openForm';

/** Two exact pins are told apart only by more than this. */
const CLEARLY_NEARER_M = 30;

function checkTyped(basis, typed) {
  if (typed.addressLine === HOME.toUpperCase()) {
    return ensureSame(
      basis.addressLine,
      HOME,
      "Address: the job's own was not recognized"
    );
  }
  const expected = { ...typed, lat: null, lon: null, pinSource: null };
  for (const [name, value] of Object.entries(expected)) {
    ensureSame(basis[name], value, `Address: not the ${name} that was typed`);
  }
  ensure(
    basis.addressId && basis.addressId !== UNSENT_ADDRESS.addressId,
    'Address: a typed one has no id of its own'
  );
}

function checkProposed(basis, { setting }, fix) {
  if (streetsOf(setting).length === 1) {
    return ensureSame(basis.addressLine, HOME, 'Address: not the only one');
  }
  ensure(fix, 'Address: guessed with no fix');
  const [nearest, next] = pinsNear(setting, fix.toldMetres);
  ensureSame(basis.addressLine, nearest.street, 'Address: not the nearest');
  ensure(nearest.source !== 'zip', "Address: guessed from a ZIP code's centre");
  ensure(
    !next || next.distance - nearest.distance > CLEARLY_NEARER_M,
    'Address: guessed between two that are equally near'
  );
}

/** The server's choice stands. Without one, the address is beyond doubt. */
export function checkAddress({ body: { basis }, run, fix }) {
  const { street, typed } = run.entered;
  if (street === '') return checkTyped(basis, typed);
  if (street === null) return checkProposed(basis, run, fix);
  ensureSame(basis.addressLine, street, 'Address: not the one that was picked');
  if (street === UNSENT) {
    ensureSame(
      basis.addressId,
      UNSENT_ADDRESS.addressId,
      'Address: an unsent one lost its id'
    );
  }
}
