import { useState } from 'react';
import { ProjectFields } from '@/components/projects/ProjectFields';
import type { ScreenProps } from '@/navigation/routes';
import { projectForm } from '@/planning/input/projectForm';
import { useRuntime } from '@/store/hooks';
import { EditorScreen } from '../editor/EditorScreen';
import { useRecordId } from '../editor/subjects';
import { useEditor } from '../editor/useEditor';

export function ProjectFormScreen({ route, navigation }: ScreenProps<'ProjectForm'>) {
  const [projectId] = useRecordId(route.params.projectId);
  const { actions, device, store } = useRuntime();
  const [{ projects, plans }] = useState(store.getState);
  const plan = plans.get(projectId);
  const usualCurrency = projects.at(-1)?.currencyCode ?? device.regionCurrency() ?? '';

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
