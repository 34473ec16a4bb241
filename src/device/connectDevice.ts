import { androidAccess } from './android/androidAccess';
import { androidFiles } from './android/androidFiles';
import { androidMediaStore } from './android/androidMediaStore';
import { androidLifecycle, androidLock, androidShell } from './android/androidSystem';
import { androidWriter } from './android/androidWriter';
import { loadGalleryMedia } from './android/galleryMedia';
import type { Device } from './device';

/** The real phone. The web build takes `connectDevice.web.ts` in this file's place. */
export async function connectDevice(): Promise<Device> {
  const native = loadGalleryMedia();
  return {
    access: androidAccess(),
    media: androidMediaStore(native),
    writer: native && androidWriter(native),
    files: androidFiles,
    lock: androidLock(native),
    lifecycle: androidLifecycle,
    shell: androidShell,
  };
}
