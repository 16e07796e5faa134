import { Button } from '@/components/ui/Button';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import type { PageSource } from '@/device/pages';
import { HostedPage } from './HostedPage';

interface WelcomeScreenProps {
  pages: PageSource;
  onContinue: () => void;
}

/** Stands outside the stack, so it needs no database and Back never returns to it. */
export function WelcomeScreen({ pages, onContinue }: WelcomeScreenProps) {
  return (
    <Screen>
      <HostedPage source={pages} page="welcome" />
      <ScreenFooter>
        <Button label="Continue" onPress={onContinue} className="grow" />
      </ScreenFooter>
    </Screen>
  );
}
