/** `missing` can still be asked for; `blocked` is denied for good, and only the system's settings can change it. */
export type AccessLevel = 'full' | 'partial' | 'missing' | 'blocked';

export interface MediaAccess {
  /** Never prompts. */
  level(): Promise<AccessLevel>;
  /** Opens the system's prompt. */
  request(): Promise<AccessLevel>;
  /** Under partial access, lets the user pick other items. */
  changeSelection(): Promise<void>;
  openSettings(): Promise<void>;
  /** Media location access: without it Android hands out files with their position zeroed. */
  hasLocation(): Promise<boolean>;
  requestLocation(): Promise<boolean>;
}
