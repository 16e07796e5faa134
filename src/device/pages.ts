import type { ComponentType } from 'react';

export interface PageViewProps {
  url: string;
  /** What a screen reader calls the view. */
  title: string;
  onLoad(): void;
  /** May come before or after `onLoad` for the same load. */
  onFail(): void;
}

/** Where the welcome page and the privacy policy come from. */
export interface PageSource {
  /** The address of the folder that holds them. Null when the build has none. */
  siteUrl: string | null;
  View: ComponentType<PageViewProps>;
}
