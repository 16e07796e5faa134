import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useDeferredValue, useEffect, useState } from 'react';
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

/** A covered screen catches up once the one in view has been drawn. */
function useProjectState<T>(select: (state: ProjectState) => T): T {
  const value = useStore(useRuntime().store, select);
  const deferred = useDeferredValue(value);
  return useIsFocused() ? value : deferred;
}

/** In order of entry. */
export function useProjects(): Project[] {
  return useProjectState((state) => state.projects);
}

export function useLoadedPlan(projectId: string | undefined): ProjectPlan | undefined {
  return useProjectState((state) => (projectId ? state.plans.get(projectId) : undefined));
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

/** For a form that sets what is typed against the plan, which its own save would count twice. */
export function usePlanOnOpening(projectId: string): ProjectPlan {
  const { store } = useRuntime();
  const [plan] = useState(() => store.getState().plans.get(projectId));
  return useLastKnown(plan);
}

export function useMaterialFigures(plan: ProjectPlan, materialId: string): MaterialFigures {
  return useLastKnown(findFigures(plan, materialId));
}

const NO_PHOTOS: Photo[] = [];

/** Its saved photos or, until its first save, those that its form holds. */
export function usePhotos({ projectId, ownerType, ownerId }: PhotoOwner): Photo[] {
  const plan = usePlan(projectId);
  const drafted = useStore(useRuntime().drafts.state, ({ draft }) =>
    draft?.id === ownerId && draft.photos.length > 0 ? draft.photos : NO_PHOTOS,
  );
  const saved =
    ownerType === 'material'
      ? findFigures(plan, ownerId)?.material
      : plan.purchases.find(({ id }) => id === ownerId);
  return saved?.photos ?? drafted;
}
