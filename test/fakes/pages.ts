import { useEffect, useEffectEvent } from 'react';

/** Plays one outcome per load, in order: loaded, slow or failed. */
export function fakePages(...outcomes) {
  const urls = [];
  function View({ url, onLoad, onFail }) {
    const play = useEffectEvent(() =>
      ({ loaded: onLoad, failed: onFail })[outcomes[urls.push(url) - 1]]?.(),
    );
    useEffect(() => void play(), []);
    return null;
  }
  return { siteUrl: 'https://pages.test/wholepack/', View, urls };
}
