import { DeviceError, type DeviceFault } from '../deviceError';

const faultsByCode = new Map<unknown, DeviceFault>([
  // The local module.
  ['ERR_NO_SPACE', 'noSpace'],
  ['ERR_FOLDER_REFUSED', 'folderRefused'],
  ['ERR_LOCATION_NEEDED', 'locationNeeded'],
  ['ERR_MISSING', 'missing'],
  // expo-media-library, for a row that is gone and for one that the app may not see.
  ['ERR_ASSET_PROPERTY_NOT_FOUND', 'missing'],
  ['ERR_PERMISSION', 'missing'],
]);

export const codeOf = (error: unknown): unknown => (error as { code?: unknown } | null)?.code;

export const toDeviceError = (error: unknown): DeviceError =>
  error instanceof DeviceError ? error : new DeviceError(faultsByCode.get(codeOf(error)) ?? 'failed', error);

/** Makes whatever a native call throws, at once or later, a rejection with a `DeviceError`. */
export async function callNative<Result>(call: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    throw toDeviceError(error);
  }
}
