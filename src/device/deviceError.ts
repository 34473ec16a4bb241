export type DeviceFault =
  /** The disk is full. */
  | 'noSpace'
  /** Android will not let the app create a file in that folder, or its volume is not mounted. */
  | 'folderRefused'
  /** The original bytes need media location access. */
  | 'locationNeeded'
  /** The item or file is not there, or cannot be seen. */
  | 'missing'
  | 'failed';

/** What the device's calls reject with, so that callers never match on a message. */
export class DeviceError extends Error {
  readonly fault: DeviceFault;

  constructor(fault: DeviceFault, cause?: unknown) {
    super(`Device call failed: ${fault}`, { cause });
    this.fault = fault;
  }
}

export const faultOf = (error: unknown): DeviceFault =>
  error instanceof DeviceError ? error.fault : 'failed';
