import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Emblem } from '@/components/ui/Icon';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Caption } from '@/components/ui/Text';
import { explain } from '@/device/failures';

interface FailureScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function FailureScreen({ title, error, onRetry }: FailureScreenProps) {
  return (
    <Screen>
      <ScreenBody>
        <View className="grow justify-center">
          <EmptyState
            illustration={<Emblem name="alert-circle-outline" tone="danger" />}
            title={title}
            text={explain(error)}
          >
            <Button label="Try again" icon="refresh" onPress={onRetry} />
          </EmptyState>
          <Caption className="px-4 text-center">
            Nothing has been deleted. If this goes on, restart the phone or update the app. Do not
            uninstall it: that would erase your projects.
          </Caption>
        </View>
      </ScreenBody>
    </Screen>
  );
}
