import { useState, type ReactElement } from 'react';
import { Rows } from './Card';
import { TextButton } from './TextButton';

const STEP = 50;

interface FoldingRowsProps<Item> {
  items: readonly Item[];
  /** How many rows show while folded. */
  folded: number;
  /** Returns a keyed row. */
  renderRow: (item: Item) => ReactElement;
}

/** Rows that fold when there are many, so that what follows them stays in reach. */
export function FoldingRows<Item>({ items, folded, renderRow }: FoldingRowsProps<Item>) {
  const [limit, setLimit] = useState(folded);
  // A button that hides a single row takes the room that it saves.
  const shown = items.length > limit + 1 ? items.slice(0, limit) : items;
  const hidden = items.length - shown.length;
  return (
    <Rows>
      {shown.map(renderRow)}
      {hidden > 0 ? (
        <TextButton
          label={`Show ${Math.min(hidden, STEP)} more`}
          icon="chevron-down"
          onPress={() => setLimit(limit + STEP)}
        />
      ) : (
        limit > folded && (
          <TextButton label="Show fewer" icon="chevron-up" onPress={() => setLimit(folded)} />
        )
      )}
    </Rows>
  );
}
