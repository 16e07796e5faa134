import { startTransition, useOptimistic } from 'react';
import { showMenu } from '@/components/ui/sheet/menu';
import { useStack } from '@/navigation/routes';
import type { MaterialEntry, Quote } from '@/planning/records';
import { quoteName } from '@/planning/wording/phrases';
import { useRuntime } from '@/store/hooks';
import { attempt, attemptDelete } from '../failures/attempt';

/** What can be done to the quotes of a material. */
export function useQuoteCommands(material: MaterialEntry, currency: string) {
  const { actions, device } = useRuntime();
  const navigation = useStack();
  const { projectId, id: materialId } = material;
  // The tap shows at once, and is taken back if the write fails.
  const [selectedQuoteId, showSelected] = useOptimistic(material.selectedQuoteId);

  function select(quoteId: string | null) {
    if (quoteId === selectedQuoteId) return;
    device.playHaptic();
    startTransition(() => {
      showSelected(quoteId);
      return attempt('Could not change the selection', () =>
        actions.selectQuote(material, quoteId),
      );
    });
  }

  function showQuoteMenu(quote: Quote) {
    const name = quoteName(quote, material, currency);
    const isSelected = quote.id === selectedQuoteId;
    const unplans = isSelected ? `${material.name} will no longer be planned. ` : '';
    const remove = () =>
      attemptDelete({
        noun: 'Quote',
        name,
        effect: `${unplans}Packs bought with this quote stay bought.`,
        remove: () => actions.deleteQuote(material, quote.id),
      });
    showMenu(name, [
      {
        label: 'Edit',
        icon: 'create-outline',
        onPress: () =>
          navigation.navigate('QuoteForm', { projectId, materialId, quoteId: quote.id }),
      },
      isSelected && {
        label: 'Clear selection',
        icon: 'close-circle-outline',
        onPress: () => select(null),
      },
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: remove },
    ]);
  }

  return { selectedQuoteId, select, showQuoteMenu };
}
