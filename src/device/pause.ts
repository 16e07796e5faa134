/** Waits on a timer. Even with no time given, the screen may draw and take a tap meanwhile. */
export const pause = (ms = 0): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));
