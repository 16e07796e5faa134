import { View } from 'react-native';
import { Button } from '../Button';
import { Meter } from '../Meter';
import { Spinner } from '../Spinner';
import { SheetBody } from './SheetBody';
import { showWork } from './sheetStore';

/** Shows how far work has come, from 0 to 1. Call it again to move it on. */
export function showProgress(title: string, share: number, onCancel: () => void): void {
  const percent = Math.floor(share * 100);
  showWork({
    label: title,
    content: (
      <SheetBody title={title} subtitle={`${percent}%`} icon="hourglass-outline">
        <View
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="py-3"
        >
          <Meter fills={[{ share, className: 'bg-accent' }]} />
        </View>
        <Button label="Cancel" variant="tint" onPress={onCancel} />
      </SheetBody>
    ),
  });
}

/** For work that cannot be measured or stopped. */
export function showBusy(title: string): void {
  showWork({
    label: title,
    content: (
      <SheetBody title={title} subtitle="This takes a moment" icon="hourglass-outline">
        <View className="py-8">
          <Spinner label={title} />
        </View>
      </SheetBody>
    ),
  });
}

export const hideProgress = (): void => showWork(null);
