import { QuoteFields } from '@/components/quotes/QuoteFields';
import type { Routes, ScreenProps } from '@/navigation/routes';
import { quoteForm } from '@/planning/input/quoteForm';
import { storesOf } from '@/planning/listToBuy';
import { useMaterialFigures, usePlanOnOpening, useRuntime } from '@/store/hooks';
import { EditorScreen } from '../editor/EditorScreen';
import { useRecordId } from '../editor/subjects';
import { useEditor } from '../editor/useEditor';

/** The price switch and the preview. */
const PREVIEW_ROOM = 200;

interface QuoteEditorProps extends Required<Routes['QuoteForm']> {
  onAddAnother: () => void;
}

function QuoteEditor({ projectId, materialId, quoteId, onAddAnother }: QuoteEditorProps) {
  const { actions } = useRuntime();
  const plan = usePlanOnOpening(projectId);
  const figures = useMaterialFigures(plan, materialId);
  const { material } = figures;
  const currency = plan.project.currencyCode;
  const saved = material.quotes.find(({ id }) => id === quoteId);

  const reader = quoteForm(saved, material.unit, currency);
  const editor = useEditor({
    subject: { kind: 'quote', id: quoteId, isNew: !saved, projectId, materialId },
    reader,
    save: (input) => actions.saveQuote(material, input, quoteId),
  });

  return (
    <EditorScreen
      editor={editor}
      answerRoom={PREVIEW_ROOM}
      onSaveAndAddAnother={saved ? undefined : () => editor.saveThen(onAddAnother)}
    >
      <QuoteFields
        form={editor.form}
        reader={reader}
        figures={figures}
        currency={currency}
        quoteId={quoteId}
        stores={storesOf(plan)}
      />
    </EditorScreen>
  );
}

export function QuoteFormScreen({ route }: ScreenProps<'QuoteForm'>) {
  const { device } = useRuntime();
  const [quoteId, setQuoteId] = useRecordId(route.params.quoteId);
  return (
    <QuoteEditor
      key={quoteId}
      {...route.params}
      quoteId={quoteId}
      onAddAnother={() => setQuoteId(device.crypto.newId())}
    />
  );
}
