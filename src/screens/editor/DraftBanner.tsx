import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useStack, type AnyRoute } from '@/navigation/routes';
import { canResume, type Draft, type FormSubject } from '@/planning/drafts';
import { useLazyPlan, useRuntime } from '@/store/hooks';
import { titleOf } from './subjects';
import { confirmDiscard } from './useEditor';

function routeTo({ kind, id, projectId, materialId = '', returnOf }: FormSubject): AnyRoute {
  switch (kind) {
    case 'project':
      return ['ProjectForm', { projectId }];
    case 'material':
      return ['MaterialForm', { projectId, materialId: id }];
    case 'quote':
      return ['QuoteForm', { projectId, materialId, quoteId: id }];
    default:
      return ['Purchase', { projectId, purchaseId: id, kind, returnOf }];
  }
}

function Offer({ draft }: { draft: Draft }) {
  const { drafts } = useRuntime();
  const navigation = useStack();
  const plan = useLazyPlan(draft.projectId);
  if (!canResume(draft, plan)) return null;

  function handleResume() {
    if (plan) navigation.navigate('Project', { projectId: draft.projectId });
    navigation.navigate(...routeTo(draft));
  }

  async function handleDiscard() {
    if (await confirmDiscard()) await drafts.drop(draft.id);
  }

  return (
    <View className="pt-2.5">
      <Notice
        tone="info"
        icon="create-outline"
        title={`Unsaved: ${titleOf(draft)}`}
        text={`What you entered${plan ? ` in ${plan.project.name}` : ''} is still here.`}
      >
        <View className="w-full flex-row flex-wrap justify-end gap-x-4">
          <TextButton label="Discard" size="label" color="info" onPress={handleDiscard} />
          <Button label="Resume" isCompact onPress={handleResume} className="min-w-30" />
        </View>
      </Notice>
    </View>
  );
}

/** Offers the form that was open when the app was ended. */
export function DraftBanner() {
  const draft = useStore(useRuntime().drafts.state, (state) => (state.isOpen ? null : state.draft));
  return draft && <Offer draft={draft} />;
}
