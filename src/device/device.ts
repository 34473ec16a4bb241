import type { MediaAccess } from './mediaAccess';
import type { MediaStore, MediaWriter } from './mediaStore';
import type { PrivateFiles } from './privateFiles';
import type { Unsubscribe } from './unsubscribe';

export interface Lifecycle {
  /** False in the background, and also under any system dialog or share sheet, our own included. */
  isInFront(): boolean;
  subscribe(listener: (inFront: boolean) => void): Unsubscribe;
}

export interface ScreenLock {
  /** Whether the phone has any screen lock, a PIN alone included. */
  isSet(): Promise<boolean>;
  /** Shows the fingerprint or PIN prompt. False on failure or cancel. */
  authenticate(reason: string): Promise<boolean>;
  /** Keeps the window out of Recents and screenshots. */
  secureWindow(secure: boolean): Promise<void>;
}

export interface Shell {
  fontScale(): number;
  onFontScale(listener: () => void): Unsubscribe;
  /** The newest handler runs first; one that returns true has used the press. */
  onBack(handler: () => boolean): Unsubscribe;
  haptic(kind: 'tick' | 'longPress'): void;
  /** Empties the picture caches, in memory and on disk. */
  forgetPictures(): Promise<void>;
}

/** Everything the app needs of the phone. `android/` and `standIn/` each implement it. */
export interface Device {
  access: MediaAccess;
  media: MediaStore;
  /** Null in a build without the local native module. The app then only browses. */
  writer: MediaWriter | null;
  files: PrivateFiles;
  lock: ScreenLock;
  lifecycle: Lifecycle;
  shell: Shell;
}
