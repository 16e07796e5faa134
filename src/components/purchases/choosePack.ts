import type { MaterialEntry, Quote } from '@/planning/records';
import { describePack } from '@/planning/wording/phrases';
import { showMenu, type MenuItem } from '../ui/sheet/menu';

/** Asks which pack of a material was bought. Null stands for one that no quote offers. */
export function choosePack(
  material: MaterialEntry,
  currency: string,
  onChoose: (quote: Quote | null) => void,
): void {
  showMenu(`Which pack of ${material.name}?`, [
    ...material.quotes.map((quote): MenuItem => ({
      label: quote.label,
      detail:
        describePack(quote, material.unit, currency) +
        (quote.id === material.selectedQuoteId ? ' · in your plan' : ''),
      icon: 'cube-outline',
      onPress: () => onChoose(quote),
    })),
    { label: 'Type a pack size', icon: 'create-outline', onPress: () => onChoose(null) },
  ]);
}
