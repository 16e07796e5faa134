import { confirm } from '@/components/ui/sheet/dialogs';
import { showToast } from '@/components/ui/toast';
import { attempt } from './attempt';

interface Deletion {
  /** The kind of thing, as a toast names it. */
  noun: string;
  /** What the question calls this one. */
  name: string;
  /** Says what goes with it. */
  effect: string;
  remove: () => Promise<void>;
  onDeleted?: () => void;
}

/** Every delete asks first, and then says that it is done, or why not. */
export const attemptDelete = ({ noun, name, effect, remove, onDeleted }: Deletion): Promise<void> =>
  attempt(`Could not delete the ${noun.toLowerCase()}`, async () => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      text: `${effect} This cannot be undone.`,
      icon: 'trash-outline',
      tone: 'danger',
      action: 'Delete',
    });
    if (!isConfirmed) return;
    await remove();
    showToast(`${noun} deleted`);
    onDeleted?.();
  });
