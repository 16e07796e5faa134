import { inform } from '@/components/ui/sheet/dialogs';
import { explain } from '@/device/failures';

/** Runs what a tap asked for. If it fails, a sheet with this title says why. */
export async function attempt(title: string, work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (error) {
    await inform({ title, text: explain(error), icon: 'alert-circle-outline', tone: 'danger' });
  }
}
