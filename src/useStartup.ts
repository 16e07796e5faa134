import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Device } from './device/device';
import { startRuntime, type Runtime } from './store/runtime';

/** By then the first screen has been drawn. */
const TIDY_AFTER_MS = 3000;

export type Startup =
  | { status: 'starting' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown; retry: () => void };

export function useStartup(device: Device): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const isStarting = startup.status === 'starting';

  useEffect(() => {
    if (!isStarting) return;
    startRuntime(device).then(
      (runtime) => setStartup({ status: 'ready', runtime }),
      (error: unknown) =>
        setStartup({ status: 'failed', error, retry: () => setStartup({ status: 'starting' }) }),
    );
  }, [device, isStarting]);

  const runtime = startup.status === 'ready' ? startup.runtime : null;
  useEffect(() => {
    if (!runtime) return;
    const timer = setTimeout(runtime.tidy, TIDY_AFTER_MS);
    // Timers stop in the background, where the system may end the app.
    const leaving = AppState.addEventListener('change', runtime.drafts.flush);
    return () => {
      clearTimeout(timer);
      leaving.remove();
    };
  }, [runtime]);

  return startup;
}
