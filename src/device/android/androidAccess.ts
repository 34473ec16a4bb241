import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { AccessLevel, MediaAccess } from '../mediaAccess';

const ANDROID_13 = 33;
const ANDROID_14 = 34;
const LOCATION: Permission = 'android.permission.ACCESS_MEDIA_LOCATION';
/** An answer that comes sooner than this came from Android, with no prompt shown. */
const QUICKEST_PERSON_MS = 600;

const check = (permission: Permission): Promise<boolean> => PermissionsAndroid.check(permission);

/** Each permission is checked alone: expo-media-library's one answer reads a refused location as no access. */
export function androidAccess(): MediaAccess {
  const apiLevel = Number(Platform.Version);
  const toEverything: Permission[] =
    apiLevel >= ANDROID_13
      ? ['android.permission.READ_MEDIA_IMAGES', 'android.permission.READ_MEDIA_VIDEO']
      : ['android.permission.READ_EXTERNAL_STORAGE'];
  const toSelection: Permission[] =
    apiLevel >= ANDROID_14 ? ['android.permission.READ_MEDIA_VISUAL_USER_SELECTED'] : [];
  const toAnything = [...toEverything, ...toSelection];
  // Android tells of a denial for good only in answer to a request.
  let isBlocked = false;
  let hasAsked = false;

  async function level(): Promise<AccessLevel> {
    const held = await Promise.all(toAnything.map(check));
    if (held.slice(0, toEverything.length).every(Boolean)) return 'full';
    if (held.some(Boolean)) return 'partial';
    return isBlocked ? 'blocked' : 'missing';
  }

  async function request(): Promise<AccessLevel> {
    const askedAt = Date.now();
    const answers = await PermissionsAndroid.requestMultiple([...toAnything, LOCATION]);
    // Backing out of the very first prompt also reads as "never ask again", though Android will ask again.
    const isFinal = hasAsked || Date.now() - askedAt < QUICKEST_PERSON_MS;
    isBlocked = isFinal && toEverything.every((permission) => answers[permission] === 'never_ask_again');
    hasAsked = true;
    return level();
  }

  return {
    level,
    request,
    // Under partial access, Android answers a new request with its picker.
    async changeSelection() {
      await request();
    },
    openSettings: () => Linking.openSettings(),
    hasLocation: () => check(LOCATION),
    requestLocation: async () => (await PermissionsAndroid.request(LOCATION)) === 'granted',
  };
}
