import { AppState } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { clearSheets } from './components/ui/sheet/sheetStore';
import type { Device } from './device/device';
import { DamagedData, ignoreUnlessDamage } from './device/failures';
import { isActive } from './planning/lifecycle';
import { latestProjects, PROJECTS_IN_VIEW } from './store/projectStore';
import { startRuntime, type Runtime } from './store/runtime';

/** By then the first screen has been drawn. */
const CHECK_AFTER_MS = 3000;

export type Startup =
  | { status: 'starting' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'damaged'; retry: () => void }
  | { status: 'failed'; error: unknown; retry: () => void };

/** The projects at the top of the list are read behind Welcome, so that it is drawn once, with its figures. */
function loadFirstInList({ store, actions }: Runtime) {
  const first = latestProjects(store.getState().projects)
    .filter(isActive)
    .slice(0, PROJECTS_IN_VIEW);
  return Promise.all(first.map(({ id }) => actions.loadProject(id).catch(ignoreUnlessDamage)));
}

function launch(device: Device): StoreApi<Startup> {
  const state = createStore<Startup>(() => ({ status: 'starting' }));
  const show = (startup: Startup) => state.setState(startup, true);
  let runtime: Runtime | undefined;

  async function stop(error: unknown) {
    const stopping = runtime;
    runtime = undefined;
    await stopping?.close();
    clearSheets();
    show(
      error instanceof DamagedData
        ? { status: 'damaged', retry }
        : { status: 'failed', error, retry },
    );
  }

  function handleDamage() {
    if (state.getState().status === 'ready') void stop(new DamagedData());
  }

  /** A launch checks the whole database only later, so that its time does not follow the amount of data. */
  async function start({ checksFirst }: { checksFirst: boolean }) {
    const started = await startRuntime(device, handleDamage);
    runtime = started;
    if (checksFirst) await started.check();
    await loadFirstInList(started);
    show({ status: 'ready', runtime: started });
    setTimeout(() => started.check().then(started.tidy, () => undefined), CHECK_AFTER_MS);
  }

  function retry() {
    if (state.getState().status === 'starting') return;
    show({ status: 'starting' });
    start({ checksFirst: true }).catch(stop);
  }

  // Timers stop in the background, where the system may end the app.
  AppState.addEventListener('change', () => runtime?.drafts.flush());
  start({ checksFirst: false }).catch(stop);
  return state;
}

// Android mounts the app again after a change of font size or language. A second open of the
// database would share the first one's native connection, and die when that one is collected.
const launches = new WeakMap<Device, StoreApi<Startup>>();

function launchOnce(device: Device): StoreApi<Startup> {
  const state = launches.get(device) ?? launch(device);
  launches.set(device, state);
  return state;
}

export const useStartup = (device: Device): Startup => useStore(launchOnce(device));
