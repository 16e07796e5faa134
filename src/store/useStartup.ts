import { useEffect, useState } from 'react';
import type { Device } from '@/device/device';
import { startRuntime, type Runtime } from './runtime';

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

  return startup;
}
