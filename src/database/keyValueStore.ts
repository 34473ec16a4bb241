import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** The part of AsyncStorage that the repositories use. */
export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;
