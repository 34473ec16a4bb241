import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState, BackHandler, Dimensions } from 'react-native';

import type { Lifecycle, ScreenLock, Shell } from '../device';
import type { Unsubscribe } from '../unsubscribe';

import type { GalleryMedia } from './galleryMedia';
import { callNative } from './nativeErrors';

const removerOf =
  (subscription: { remove(): void }): Unsubscribe =>
  () =>
    subscription.remove();

export const androidLifecycle: Lifecycle = {
  isInFront: () => AppState.currentState === 'active',
  subscribe: (listener) =>
    removerOf(AppState.addEventListener('change', (state) => listener(state === 'active'))),
};

export const androidLock = (native: GalleryMedia | null): ScreenLock => ({
  // `isEnrolledAsync` would say no to a phone that has only a PIN.
  isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: (reason) =>
    authenticateAsync({ promptMessage: reason, biometricsSecurityLevel: 'strong' }).then(
      ({ success }) => success,
      () => false,
    ),
  secureWindow: (secure) => callNative(() => native?.secureWindow(secure)),
});

// The view's own feedback follows the user's touch setting and needs no permission.
const feedback = { tick: AndroidHaptics.Clock_Tick, longPress: AndroidHaptics.Long_Press };

export const androidShell: Shell = {
  fontScale: () => Dimensions.get('window').fontScale,
  onFontScale: (listener) => removerOf(Dimensions.addEventListener('change', () => listener())),
  onBack: (handler) => removerOf(BackHandler.addEventListener('hardwareBackPress', () => handler())),
  haptic: (kind) => void performAndroidHapticsAsync(feedback[kind]).catch(console.warn),
  async forgetPictures() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
