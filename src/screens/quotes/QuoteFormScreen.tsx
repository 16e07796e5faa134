import { useState } from 'react';
import { QuoteFields } from '@/components/quotes/QuoteFields';
import type { ScreenProps } from '@/navigation/routes';
import { quoteForm, quoteValues } from '@/planning/input/quoteForm';
import { storesOf } from '@/planning/shopping';
import { useMaterialFigures, usePlan, useRuntime } from '@/store/hooks';
import { EditorScreen } from '../editor/EditorScreen';
import { useEditor } from '../editor/useEditor';

interface QuoteEditorProps extends Pick<ScreenProps<'QuoteForm'>, 'route'> {
  onAddAnother: () => void;
}

function QuoteEditor({ route, onAddAnother }: QuoteEditorProps) {
  const { projectId, materialId, quoteId } = route.params;
  const { actions } = useRuntime();
  // Kept as it was on opening: once saved, a new quote would be its own rival.
  const [plan] = useState(usePlan(projectId));
  const { material } = useMaterialFigures(plan, materialId);
  const currency = plan.project.currencyCode;
  const reader = quoteForm(material.unit, currency);

  const editor = useEditor({
    noun: 'Quote',
    initial: quoteValues(material.quotes.find(({ id }) => id === quoteId)),
    reader,
    save: (input) => actions.saveQuote(material, input, quoteId),
  });

  return (
    <EditorScreen
      title={quoteId ? 'Edit quote' : 'New quote'}
      editor={editor}
      onSaveAndAddAnother={quoteId ? undefined : () => editor.saveThen(onAddAnother)}
    >
      <QuoteFields
        form={editor.form}
        material={material}
        currency={currency}
        quoteId={quoteId}
        stores={storesOf(plan)}
      />
    </EditorScreen>
  );
}

export function QuoteFormScreen({ route }: ScreenProps<'QuoteForm'>) {
  // Each further quote gets a fresh editor.
  const [round, setRound] = useState(0);
  return <QuoteEditor key={round} route={route} onAddAnother={() => setRound(round + 1)} />;
}
