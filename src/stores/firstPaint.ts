// An empty library, or an app that starts in the background, paints no tile.
const LONGEST_WAIT_MS = 1500;

let markPainted: () => void;
const painted = new Promise<void>((resolve) => (markPainted = resolve));

/** The grid calls this when its first tiles are on screen. */
export const reportFirstPaint = (): void => markPainted();

/** What can wait at start-up waits for this. */
export const firstPaint = (): Promise<void> =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    void painted.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
