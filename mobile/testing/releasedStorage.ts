// Opens a file of `released/` as a phone that has just been updated.
import { hashPassword } from '@/lib/auth/hashPassword';

import { SERVER } from './fixtures';
import { settle, startPhone } from './testPhone';

export async function reopenOffline(phone) {
  await phone.relaunch();
  await phone.signIn();
  await phone.auth.skipSync();
  await settle();
}

export async function openPhoneWith(storage) {
  const phone = await startPhone();
  // Its retries and expiries must not depend on the day that this test runs.
  phone.clock.wallOffset = JSON.parse(storage.keyValue.session).value.usedAt;
  phone.device.hashPassword = hashPassword;
  for (const [name, values] of Object.entries(storage)) {
    for (const entry of Object.entries(values)) {
      phone.device[name].values.set(...entry);
    }
  }
  await phone.setOffline();
  await reopenOffline(phone);
  return phone;
}

export const recordsIn = ({ keyValue }, wanted) =>
  Object.entries(keyValue)
    .filter(([key]) => key.startsWith('outbox/'))
    .map(([, text]) => JSON.parse(text).value)
    .filter(({ stage }) => stage === wanted);

export function downloadIn({ keyValue }, name) {
  const key = Object.keys(keyValue).find((it) => it.includes(`/${name}#`));
  return JSON.parse(keyValue[key]).clientState.queries[0].state.data;
}

/** An update drops the jobs' ETag, to download the fields that are new. */
export function caseloadIn(storage) {
  const { jobs, rules } = downloadIn(storage, 'caseload');
  return { jobs: { ...jobs, etag: null }, rules };
}

export async function reconnect(phone, storage) {
  const { data } = phone.backend;
  data.tokens.set(JSON.parse(storage.secrets.session).value.token, SERVER.id);
  for (const job of phone.userStore.jobs.view.get()) data.putJob(job);
  await phone.setOffline(false);
  return data;
}
