let activeAt = 0;

/** Any touch, or a second of video. Not a zustand store: nothing draws it. */
export const noteActivity = (): void => void (activeAt = Date.now());

export const lastActiveAt = (): number => activeAt;
