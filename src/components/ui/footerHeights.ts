import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

const footers = createStore<{ mounted: { height: number }[] }>(() => ({ mounted: [] }));

export function useReportFooterHeight(height: number): void {
  useEffect(() => {
    const footer = { height };
    footers.setState(({ mounted }) => ({ mounted: [...mounted, footer] }));
    return () =>
      footers.setState(({ mounted }) => ({ mounted: mounted.filter((other) => other !== footer) }));
  }, [height]);
}

/** What a toast must clear to cover no footer's button. Footers grow with their text, and wrap. */
export function useTallestFooter(): number {
  return useStore(footers, ({ mounted }) => Math.max(0, ...mounted.map(({ height }) => height)));
}
