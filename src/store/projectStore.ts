import { createStore, type StoreApi } from 'zustand';
import { withRecord } from '@/planning/lists';
import { planProject, type ProjectPlan } from '@/planning/projectPlan';
import type { Project, ProjectEntry } from '@/planning/records';

export interface ProjectState {
  /** Every project, in order of entry. */
  projects: Project[];
  /** The projects whose contents have been read. Each is read when it is first shown. */
  plans: ReadonlyMap<string, ProjectPlan>;
}

export type ProjectStore = StoreApi<ProjectState>;

export const freshState = (projects: Project[]): ProjectState => ({ projects, plans: new Map() });

export const createProjectStore = (projects: Project[]): ProjectStore =>
  createStore(() => freshState(projects));

export function withEntry({ projects, plans }: ProjectState, entry: ProjectEntry): ProjectState {
  const { id } = entry.project;
  return {
    projects: withRecord(projects, id, entry.project),
    plans: new Map(plans).set(id, planProject(entry, plans.get(id))),
  };
}

/** Swaps the changed part of a project for its fresh copy. */
export type Patch = (entry: ProjectEntry) => Partial<ProjectEntry>;

export function withPatch(state: ProjectState, project: Project, patch?: Patch): ProjectState {
  const plan = state.plans.get(project.id);
  if (!plan) return { ...state, projects: withRecord(state.projects, project.id, project) };
  const entry = {
    project,
    materials: plan.materials.map(({ material }) => material),
    purchases: plan.purchases,
  };
  return withEntry(state, { ...entry, ...patch?.(entry) });
}

export function withoutProject(state: ProjectState, id: string): ProjectState {
  const plans = new Map(state.plans);
  plans.delete(id);
  return { projects: withRecord(state.projects, id, undefined), plans };
}
