import { useEffect, useEffectEvent, useState } from 'react';
import type { PageSource, PageViewProps } from '@/device/pages';
import { switches } from '../switches';

function FramedPage({ url, title, onLoad, onFail }: PageViewProps) {
  const [isServed, setIsServed] = useState(false);
  const fail = useEffectEvent(onFail);

  // A frame reports every load as a success, so a request of its own finds out.
  useEffect(() => {
    const play = switches.get('page');
    if (play === 'slow') return;
    fetch(url, { cache: 'no-store' }).then(
      ({ ok }) => (ok && play !== 'failed' ? setIsServed(true) : fail()),
      () => fail(),
    );
  }, [url]);

  if (!isServed) return null;
  return (
    <iframe
      src={url}
      title={title}
      sandbox="allow-same-origin"
      onLoad={onLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}

/** The pages in site/, served beside the app. `?page=slow` and `?page=failed` play a bad connection. */
export const browserPages: PageSource = {
  siteUrl: new URL('/site', location.href).href,
  View: FramedPage,
};
