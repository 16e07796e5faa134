import { ProjectFields } from '@/components/projects/ProjectFields';
import type { ScreenProps } from '@/navigation/routes';
import { projectForm } from '@/planning/input/projectForm';
import { useLoadedPlan, useProjects, useRuntime } from '@/store/hooks';
import { EditorScreen } from '../editor/EditorScreen';
import { useRecordId } from '../editor/subjects';
import { useEditor } from '../editor/useEditor';

export function ProjectFormScreen({ route, navigation }: ScreenProps<'ProjectForm'>) {
  const [projectId] = useRecordId(route.params.projectId);
  const { actions, device } = useRuntime();
  const plan = useLoadedPlan(projectId);
  const usualCurrency = useProjects().at(-1)?.currencyCode ?? device.regionCurrency() ?? '';

  const editor = useEditor({
    subject: { kind: 'project', id: projectId, isNew: !plan, projectId },
    reader: projectForm(plan?.project, usualCurrency),
    save: (input) => actions.saveProject(input, projectId),
    onCreated: () => navigation.replace('Project', { projectId }),
  });

  return (
    <EditorScreen editor={editor}>
      <ProjectFields form={editor.form} plan={plan} />
    </EditorScreen>
  );
}
