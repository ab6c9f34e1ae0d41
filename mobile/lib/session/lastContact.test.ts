import { expect, it, vi } from 'vitest';

import { settle, signedInPhone } from '@/testing/testPhone';

const BACKEND_TIME = 'Sat, 09 Jan 2027 18:00:00 GMT';
const PORTAL_TIME = 'Tue, 01 Jan 2030 00:00:00 GMT';

async function phoneThatHeardTheBackend() {
  const phone = await signedInPhone();
  const send = phone.backend.send.bind(phone.backend);
  const transport = vi
    .spyOn(phone.backend, 'send')
    .mockImplementation(async (request) => ({
      ...(await send(request)),
      date: BACKEND_TIME,
    }));
  await phone.session.api.whoAmI();
  await settle();
  return { phone, transport };
}

it("knows the backend's time after a relaunch with no connection", async () => {
  const { phone } = await phoneThatHeardTheBackend();
  const before = phone.userStore;
  await phone.setOffline();
  await phone.relaunch();
  await phone.auth.continueSession();
  await phone.auth.skipSync();
  expect(phone.userStore).not.toBe(before);
  expect(phone.userStore.lastContact.get()).toBe(Date.parse(BACKEND_TIME));
});

it.each([200, 302, 511])(
  "ignores the time on a captive portal's %i",
  async (status) => {
    const { phone, transport } = await phoneThatHeardTheBackend();
    const body = '<html>Accept the terms to go online</html>';
    transport.mockResolvedValue({
      status,
      body,
      etag: null,
      date: PORTAL_TIME,
    });
    await expect(phone.session.api.whoAmI()).rejects.toThrow();
    await expect(phone.session.api.downloadJobs(null)).rejects.toThrow();
    await settle();
    expect(phone.userStore.lastContact.get()).toBe(Date.parse(BACKEND_TIME));
  }
);
