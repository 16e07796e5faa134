import { ShortageList } from '@/components/projects/ShortageList';
import { confirm } from '@/components/ui/sheet/dialogs';
import { showMenu, type MenuItem } from '@/components/ui/sheet/menu';
import { showToast } from '@/components/ui/toast';
import { useStack } from '@/navigation/routes';
import { allows, type Transition } from '@/planning/lifecycle';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { Project, Quote } from '@/planning/records';
import { formatCount } from '@/planning/wording/format';
import { alsoDeletes } from '@/planning/wording/phrases';
import { useRuntime } from '@/store/hooks';
import { attempt, attemptDelete } from '../failures/attempt';

const DONE: Record<Transition, string> = {
  complete: 'completed',
  archive: 'archived',
  reopen: 'reopened',
};

function confirmComplete({ shortages }: ProjectPlan) {
  const question = {
    action: 'Complete',
    text: 'The project moves to Archived, and is read-only until you reopen it.',
  };
  if (shortages.length === 0) {
    return confirm({ ...question, title: 'Complete this project?', icon: 'checkmark-done' });
  }
  return confirm({
    ...question,
    title: `Complete with ${formatCount(shortages.length, 'shortage')}?`,
    icon: 'warning-outline',
    tone: 'warning',
    children: <ShortageList shortages={shortages} />,
  });
}

function whatGoesWith({ materials, purchases }: ProjectPlan) {
  const entries = materials.map(({ material }) => material);
  return alsoDeletes({
    material: entries.length,
    quote: entries.flatMap(({ quotes }) => quotes).length,
    purchase: purchases.length,
    photo: [...entries, ...purchases].flatMap(({ photos }) => photos).length,
  });
}

/** What can be done to a project, from its row and from inside it. */
export function useProjectCommands() {
  const { actions } = useRuntime();
  const navigation = useStack();

  const changeStatus = ({ id }: Project, transition: Transition) =>
    attempt(`Could not ${transition} the project`, async () => {
      await actions.changeProjectStatus(id, transition);
      showToast(`Project ${DONE[transition]}`);
    });

  const open = ({ id }: Project) =>
    attempt('Could not open the project', async () => {
      await actions.loadProject(id);
      navigation.navigate('Project', { projectId: id });
    });

  const copy = ({ id }: Project) =>
    attempt('Could not copy the project', async () => {
      const projectId = await actions.copyProject(id);
      showToast('Project copied');
      navigation.popTo('Projects');
      navigation.push('Project', { projectId });
    });

  const remove = (plan: ProjectPlan) =>
    attemptDelete({
      noun: 'Project',
      name: plan.project.name,
      effect: whatGoesWith(plan),
      remove: () => actions.deleteProject(plan.project.id),
      onDeleted: () => navigation.popTo('Projects'),
    });

  async function complete(plan: ProjectPlan) {
    if (await confirmComplete(plan)) await changeStatus(plan.project, 'complete');
  }

  const reopen = (project: Project) => changeStatus(project, 'reopen');

  const selectQuotes = ({ id }: Project, quotes: readonly Quote[]) =>
    attempt('Could not change the selection', async () => {
      await actions.selectQuotes(id, quotes);
      showToast(`${formatCount(quotes.length, 'quote')} selected`);
    });

  function showProjectMenu(plan: ProjectPlan, first: (MenuItem | false)[]) {
    const { project } = plan;
    showMenu(project.name, [
      ...first,
      allows(project.status, 'reopen') && {
        label: 'Reopen',
        icon: 'lock-open-outline',
        onPress: () => reopen(project),
      },
      { label: 'Copy', icon: 'copy-outline', onPress: () => copy(project) },
      allows(project.status, 'archive') && {
        label: 'Archive',
        icon: 'archive-outline',
        onPress: () => changeStatus(project, 'archive'),
      },
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => remove(plan) },
    ]);
  }

  return { open, complete, reopen, selectQuotes, showProjectMenu };
}
