import { Phone } from '@/device/standIn/Phone';
import { standInDevice } from '@/device/standIn/standInDevice';

import { calm, heldDialog, pass, useFakeClock } from '../../../tests/shelves/runApp';

import { vaultLock } from './vaultLock';

beforeEach(useFakeClock);

function vaultOn(phone, prompts = {}) {
  const device = standInDevice(phone, { prompts });
  const vault = { device, status: 'locked', activeAt: 0, wasEverBare: false };
  const publish = (status) => {
    vault.status = status;
    if (status === 'open' && !phone.isWindowSecure) vault.wasEverBare = true;
  };
  return Object.assign(vault, vaultLock({ device, lastActiveAt: () => vault.activeAt, publish }));
}

it('opens through the background of its own prompt, with the window secured first', async () => {
  const vault = vaultOn(new Phone());
  await vault.unlock();
  expect([vault.status, vault.wasEverBare]).toEqual(['open', false]);
});

it('stays locked when the prompt fails, or the window cannot be secured', async () => {
  const refused = vaultOn(new Phone(), { unlock: async () => false });
  const unsecured = vaultOn(new Phone());
  unsecured.device.lock.secureWindow = () => Promise.reject(new Error());
  await Promise.all([refused.unlock(), unsecured.unlock()]);
  expect([refused.status, unsecured.status]).toEqual(['locked', 'locked']);
});

it('asks for a screen lock where there is none, and notices one on return', async () => {
  const phone = new Phone({ hasLock: false });
  const vault = vaultOn(phone);
  await vault.unlock();
  expect(vault.status).toBe('noScreenLock');
  await phone.underDialog(async () => (phone.hasLock = true));
  await calm();
  expect(vault.status).toBe('locked');
});

it('locks in the background, and keeps the window secured until it is back', async () => {
  const phone = new Phone();
  const vault = vaultOn(phone);
  await vault.unlock();
  phone.setInFront(false);
  expect(vault.status).toBe('locked');
  await pass(60_000);
  expect(phone.isWindowSecure).toBe(true);
  phone.setInFront(true);
  await pass(1000);
  expect([vault.status, phone.isWindowSecure]).toEqual(['locked', false]);
});

it('stays secured when it is opened again just after locking', async () => {
  const phone = new Phone();
  const vault = vaultOn(phone);
  await vault.unlock();
  vault.lock();
  await vault.unlock();
  await pass(5000);
  expect([vault.status, phone.isWindowSecure]).toEqual(['open', true]);
});

it('locks 60 s after the last activity', async () => {
  const vault = vaultOn(new Phone());
  await vault.unlock();
  await pass(50_000);
  vault.activeAt = Date.now();
  await pass(59_999);
  expect(vault.status).toBe('open');
  await pass(1);
  expect(vault.status).toBe('locked');
});

it('ignores a prompt that succeeds after its screen was left', async () => {
  const dialog = heldDialog();
  const phone = new Phone();
  const vault = vaultOn(phone, { unlock: dialog.ask });
  const unlocking = vault.unlock();
  await calm();
  vault.lock();
  dialog.answer(true);
  await unlocking;
  expect([vault.status, phone.isWindowSecure]).toEqual(['locked', false]);
});

it('stays locked when the user went elsewhere straight from the prompt', async () => {
  const phone = new Phone();
  const vault = vaultOn(phone, { unlock: async () => (phone.setInFront(false), true) });
  const unlocking = vault.unlock();
  await calm();
  await pass(30_000);
  phone.setInFront(true);
  await unlocking;
  expect(vault.status).toBe('locked');
});
