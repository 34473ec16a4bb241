import { DeviceError } from '@/device/deviceError';

const forever = () => new Promise(() => undefined);

/**
 * Stands between one run of the app and its phone. It counts the calls that the app awaits, and makes the
 * chosen one fail, or kills the app there: before the call's effect, in the middle of a write, or after it.
 */
export class Mishaps {
  isDead = false;
  /** `{ at, kind: 'kill' | 'fail', when: 'before' | 'during' | 'after' }`, cleared once it has happened. */
  planned = null;

  constructor(phone, afterEachCall, onMishap) {
    this.phone = phone;
    this.afterEachCall = afterEachCall;
    this.onMishap = onMishap;
  }

  kill() {
    this.isDead = true;
    this.phone.killApp();
  }

  wrapDevice(device) {
    const { access, media, writer, files, shell } = device;
    const wrapped = Object.entries({ access, media, writer, files, shell }).map(([name, part]) => [
      name,
      this.wrap(part),
    ]);
    return { ...device, ...Object.fromEntries(wrapped) };
  }

  wrap(part) {
    const awaited = Object.entries(part)
      .filter(([name]) => name !== 'subscribe' && name !== 'urisOf')
      .map(([name, call]) => [name, (...args) => this.intercept(name, call, args)]);
    return { ...part, ...Object.fromEntries(awaited) };
  }

  async intercept(name, call, args) {
    if (this.isDead) return forever();
    const mishap = this.planned && this.planned.at-- === 0 ? this.planned : null;
    if (!mishap) {
      const result = call(...args);
      await result.catch(() => undefined);
      this.afterEachCall();
      return this.isDead ? forever() : result;
    }

    this.planned = null;
    this.onMishap();
    // A dialog that this opens stays up, whatever becomes of the app.
    if (mishap.when !== 'before') call(...args).catch(() => undefined);
    if (mishap.when === 'during') this.cutShort({ writeText: args[0], copyOriginal: args[1] }[name]);
    if (mishap.kind === 'fail') throw new DeviceError('failed');
    this.kill();
    return forever();
  }

  cutShort(path) {
    const file = this.phone.files.get(path);
    if (!file) return;
    file.sizeBytes >>= 1;
    if (!file.copyOf) file.content = file.content.slice(0, file.sizeBytes);
  }
}
