import * as ReactNative from 'react-native';

import { connectDevice } from '@/device/connectDevice';
import { agreeablePrompts } from '@/device/standIn/prompts';

import { android } from './state';
import { appState, permissionsAndroid } from './system';

jest.mock('expo-media-library', () => jest.requireActual('./mediaLibrary'));
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
jest.mock('expo-sharing', () => jest.requireActual('./system').sharing);
jest.mock('expo-local-authentication', () => jest.requireActual('./system').localAuthentication);
jest.mock('expo-image', () => ({ Image: {} }));
jest.mock('@/device/android/galleryMedia', () => ({
  loadGalleryMedia: () =>
    jest.requireActual('./state').android.hasModule
      ? jest.requireActual('./galleryMedia').galleryMedia
      : null,
}));

Object.assign(ReactNative.PermissionsAndroid, permissionsAndroid);
Object.defineProperties(ReactNative.AppState, Object.getOwnPropertyDescriptors(appState));
Object.defineProperty(ReactNative.Platform, 'Version', { get: () => android.apiLevel });

/** The app's Android device, over the fakes. Import this file before anything that imports the real libraries. */
export function connectFakeAndroid(phone, { prompts, apiLevel = 35, hasModule = true } = {}) {
  Object.assign(android, {
    phone,
    prompts: { ...agreeablePrompts, ...prompts },
    apiLevel,
    hasModule,
    calls: [],
    requests: [],
  });
  return connectDevice();
}
