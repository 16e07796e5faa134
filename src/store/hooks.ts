import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { MaterialFigures } from '@/planning/materialFigures';
import { findFigures, type ProjectPlan } from '@/planning/projectPlan';
import type { Photo, PhotoOwner, Project } from '@/planning/records';
import type { ProjectState } from './projectStore';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('A screen was drawn before start-up had ended');
  return runtime;
}

/** By then the screen in view has been drawn, and no swipe has uncovered another. */
const CATCH_UP_AFTER_MS = 300;

/** A covered screen follows the store a moment later, or as it comes back into view. */
function useProjectState<T>(select: (state: ProjectState) => T): T {
  const { store } = useRuntime();
  const isFocused = useIsFocused();

  function subscribe(notify: () => void) {
    if (isFocused) return store.subscribe(notify);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(notify, CATCH_UP_AFTER_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** In order of entry. */
export function useProjects(): Project[] {
  return useProjectState((state) => state.projects);
}

function useLoadedPlan(projectId: string): ProjectPlan | undefined {
  return useProjectState((state) => state.plans.get(projectId));
}

/** Reads the project's contents if nothing has yet. Undefined until they are there. */
export function useLazyPlan(projectId: string): ProjectPlan | undefined {
  const { actions } = useRuntime();
  const plan = useLoadedPlan(projectId);
  const isMissing = plan === undefined;
  useEffect(() => {
    // Opening the project tries again, and says why if that fails too.
    if (isMissing) actions.loadProject(projectId).catch(() => undefined);
  }, [actions, projectId, isMissing]);
  return plan;
}

/** Keeps a deleted record on its screen while that screen slides away. */
function useLastKnown<T>(value: T | undefined): T {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  const known = value ?? last;
  if (known === undefined) throw new Error('A screen was opened on a record that is not loaded');
  return known;
}

/** For the screens inside a project, which open only after `loadProject`. */
export function usePlan(projectId: string): ProjectPlan {
  return useLastKnown(useLoadedPlan(projectId));
}

/** For a form, which its own save must not change: a quote would become its own rival. */
export function usePlanOnOpening(projectId: string): ProjectPlan {
  const { store } = useRuntime();
  const [plan] = useState(() => store.getState().plans.get(projectId));
  return useLastKnown(plan);
}

export function useMaterialFigures(plan: ProjectPlan, materialId: string): MaterialFigures {
  return useLastKnown(findFigures(plan, materialId));
}

const NO_PHOTOS: Photo[] = [];

const anyPhotosOf = (owner?: { photos: Photo[] }) =>
  owner?.photos.length ? owner.photos : undefined;

/** Its saved photos or, until its first save, those that its form holds. */
export function usePhotos({ projectId, ownerType, ownerId }: PhotoOwner): Photo[] {
  const saved = useProjectState(({ plans }) => {
    const plan = plans.get(projectId);
    const owner =
      ownerType === 'material'
        ? plan && findFigures(plan, ownerId)?.material
        : plan?.purchases.find(({ id }) => id === ownerId);
    return anyPhotosOf(owner);
  });
  const drafted = useStore(useRuntime().drafts.state, ({ draft }) =>
    draft?.id === ownerId ? anyPhotosOf(draft) : undefined,
  );
  return saved ?? drafted ?? NO_PHOTOS;
}
