import { confirm, inform } from '@/components/ui/sheet/dialogs';
import { showToast } from '@/components/ui/toast';
import { DamagedData, explain } from '@/device/failures';

/** Runs what a tap asked for. If it fails, a sheet with this title says why. */
export async function attempt(title: string, work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (error instanceof DamagedData) return;
    await inform({ title, text: explain(error), icon: 'alert-circle-outline', tone: 'danger' });
  }
}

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
