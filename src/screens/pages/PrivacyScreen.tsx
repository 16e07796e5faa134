import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/store/hooks';
import { HostedPage } from './HostedPage';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { device } = useRuntime();
  return (
    <Screen>
      <ScreenHeader title="Privacy policy" onExit={navigation.goBack} />
      <HostedPage source={device.pages} page="privacy" />
    </Screen>
  );
}
