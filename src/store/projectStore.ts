import { createStore, type StoreApi } from 'zustand';
import { newestFirst } from '@/planning/lists';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { Project } from '@/planning/records';
import { keepUnchanged } from './keepUnchanged';

export interface ProjectState {
  /** Every project, in order of entry. */
  projects: Project[];
  /** The projects whose contents have been read. Each is read when it is first shown. */
  plans: ReadonlyMap<string, ProjectPlan>;
}

export type ProjectStore = StoreApi<ProjectState>;

/** How many rows of the project list a phone shows at once. */
export const PROJECTS_IN_VIEW = 5;

/** The most recently changed first. */
export const latestProjects = (projects: readonly Project[]): Project[] =>
  newestFirst(projects, ({ updatedAt }) => updatedAt);

export const freshState = (projects: Project[]): ProjectState => ({ projects, plans: new Map() });

export const createProjectStore = (projects: Project[]): ProjectStore =>
  createStore(() => freshState(projects));

/** The state once the project rows, and one project's contents, have been read again. */
export function afterReload(
  state: ProjectState,
  rows: Project[],
  fresh: ProjectPlan | undefined,
): ProjectState {
  const projects = keepUnchanged(state.projects, rows);
  const plans = new Map<string, ProjectPlan>();
  for (const project of projects) {
    const known = state.plans.get(project.id);
    const plan = project.id === fresh?.project.id ? fresh : known;
    if (plan) plans.set(project.id, keepUnchanged(known, { ...plan, project }));
  }
  return { projects, plans };
}
