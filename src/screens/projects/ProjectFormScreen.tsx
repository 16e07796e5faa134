import { ProjectFields } from '@/components/projects/ProjectFields';
import type { ScreenProps } from '@/navigation/routes';
import { projectForm, projectValues } from '@/planning/input/projectForm';
import { useLoadedPlan, useProjects, useRuntime } from '@/store/hooks';
import { EditorScreen } from '../editor/EditorScreen';
import { useEditor } from '../editor/useEditor';

export function ProjectFormScreen({ route, navigation }: ScreenProps<'ProjectForm'>) {
  const { projectId } = route.params;
  const { actions, device } = useRuntime();
  const plan = useLoadedPlan(projectId);
  const usualCurrency = useProjects().at(-1)?.currencyCode ?? device.regionCurrency() ?? '';

  const editor = useEditor({
    noun: 'Project',
    initial: projectValues(plan?.project, usualCurrency),
    reader: projectForm(plan?.project.currencyCode),
    save: (input) => actions.saveProject(input, projectId),
    onSaved: projectId ? undefined : (id) => navigation.replace('Project', { projectId: id }),
  });

  return (
    <EditorScreen title={projectId ? 'Edit project' : 'New project'} editor={editor}>
      <ProjectFields form={editor.form} plan={plan} />
    </EditorScreen>
  );
}
