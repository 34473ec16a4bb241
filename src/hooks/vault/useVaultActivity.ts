import { noteActivity } from '@/stores/activityStore';

/** A function that puts off the vault's idle lock, for use that involves no touch, such as a playing video. */
export const useVaultActivity = (): (() => void) => noteActivity;
