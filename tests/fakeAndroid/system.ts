import { standInAccess } from '@/device/standIn/standInAccess';

import { android, codedError, pathOfFileUri } from './state';

const shortName = (permission) => permission.replace('android.permission.', '');

/** A permission that this version of Android does not have is never granted. */
function isGranted(permission) {
  const { apiLevel, phone } = android;
  const isFull = phone.access === 'full';
  return {
    READ_EXTERNAL_STORAGE: apiLevel < 33 && isFull,
    READ_MEDIA_IMAGES: apiLevel >= 33 && isFull,
    READ_MEDIA_VIDEO: apiLevel >= 33 && isFull,
    READ_MEDIA_VISUAL_USER_SELECTED: apiLevel >= 34 && (isFull || phone.access === 'partial'),
    ACCESS_MEDIA_LOCATION: phone.hasLocation,
  }[shortName(permission)];
}

const access = () => standInAccess(android.phone, android.prompts);

// React Native says "denied" only where Android would show a rationale: after exactly one refusal.
function answerFor(permission) {
  if (isGranted(permission)) return 'granted';
  return android.phone.access === 'missing' && android.phone.accessRefusals === 1
    ? 'denied'
    : 'never_ask_again';
}

export const permissionsAndroid = {
  check: async (permission) => isGranted(permission),
  async request(permission) {
    await access().requestLocation();
    return answerFor(permission);
  },
  async requestMultiple(permissions) {
    const readPermission = android.apiLevel < 33 ? 'READ_EXTERNAL_STORAGE' : 'READ_MEDIA_IMAGES';
    if (permissions.map(shortName).includes(readPermission)) {
      await (android.phone.access === 'partial' ? access().changeSelection() : access().request());
    }
    return Object.fromEntries(permissions.map((permission) => [permission, answerFor(permission)]));
  },
};

export const appState = {
  get currentState() {
    return android.phone.isInFront() ? 'active' : 'background';
  },
  addEventListener: (_, listener) => ({
    remove: android.phone.frontChanges.subscribe(() => listener(appState.currentState)),
  }),
};

/** A phone whose only lock, if it has one, is a PIN. */
export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  isEnrolledAsync: async () => false,
  getEnrolledLevelAsync: async () => (android.phone.hasLock ? 1 : 0),
  async authenticateAsync({ promptMessage, disableDeviceFallback }) {
    if (!android.phone.hasLock || disableDeviceFallback) return { success: false, error: 'not_enrolled' };
    return (await android.prompts.unlock(promptMessage))
      ? { success: true }
      : { success: false, error: 'user_cancel' };
  },
};

export const sharing = {
  async shareAsync(url, { mimeType }) {
    const path = pathOfFileUri(url);
    if (!path.startsWith('/storage/emulated/')) throw codedError('ERR_SHARING_FAILED');
    android.requests.push({ shareAsync: path, mimeType });
    android.phone.shared.push([url]);
  },
};
