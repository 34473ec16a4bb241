import type { Device } from './device';
import { browserPrompts } from './standIn/browser/browserPrompts';
import { serverFeed } from './standIn/browser/serverFeed';
import { drawVideoStills, serverPictures } from './standIn/browser/serverPictures';
import { standInControls } from './standIn/browser/standInControls';
import { phoneOptionsOf, readSwitches, type Switches } from './standIn/browser/switches';
import { Phone } from './standIn/Phone';
import { standInDevice } from './standIn/standInDevice';

function switchesInAddress(): Switches {
  try {
    return readSwitches(window.location.search);
  } catch (error) {
    document.body.textContent = (error as Error).message;
    throw error;
  }
}

/** In a browser, the device is an in-memory phone that holds the preview server's library. */
export async function connectDevice(): Promise<Device> {
  const switches = switchesInAddress();
  const phone = new Phone(phoneOptionsOf(switches));
  const feed = serverFeed(phone.library);
  for (const [path, source] of Object.entries(window.standInFiles ?? {})) phone.seedFile(path, source);

  window.standIn = standInControls(phone, feed);
  document.addEventListener('visibilitychange', () => phone.setInFront(!document.hidden));
  drawVideoStills();
  return standInDevice(phone, { prompts: browserPrompts(switches), picturesOf: serverPictures, feed });
}
