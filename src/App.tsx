import './theme/global.css';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from './components/ui/sheet/SheetHost';
import { clearSheets } from './components/ui/sheet/sheetStore';
import { Spinner } from './components/ui/Spinner';
import { ToastHost } from './components/ui/toast';
import type { Device } from './device/device';
import { Navigator } from './Navigator';
import { DamagedScreen } from './screens/backup/DamagedScreen';
import { FailureScreen } from './screens/failures/FailureScreen';
import { WelcomeScreen } from './screens/pages/WelcomeScreen';
import { useStartup, type Startup } from './startup';
import { RuntimeContext } from './store/hooks';
import { useAppFonts } from './theme/useAppFonts';

interface AppProps {
  device: Device;
}

function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <FailureScreen
      title="This screen could not be shown"
      error={error}
      onRetry={resetErrorBoundary}
    />
  );
}

interface StageProps extends AppProps {
  startup: Startup;
}

function Stage({ device, startup }: StageProps) {
  if (startup.status === 'starting') {
    return (
      <View className="flex-1 justify-center">
        <Spinner label="Opening your projects" />
      </View>
    );
  }
  if (startup.status === 'damaged') {
    return <DamagedScreen device={device} onRestart={startup.retry} />;
  }
  if (startup.status === 'failed') {
    return (
      <FailureScreen
        title="Your projects could not be opened"
        error={startup.error}
        onRetry={startup.retry}
      />
    );
  }
  return (
    <RuntimeContext value={startup.runtime}>
      <Navigator />
    </RuntimeContext>
  );
}

/** The database and the fonts load on other threads, so both are asked for before anything is drawn. */
export function App({ device }: AppProps) {
  const startup = useStartup(device);
  const hasFonts = useAppFonts();
  const hasAsked = useDeferredValue(true, false);
  useEffect(() => {
    if (hasFonts) hideSplash();
  }, [hasFonts]);
  return hasAsked && <Shell device={device} startup={startup} hasFonts={hasFonts} />;
}

function Shell({ device, startup, hasFonts }: StageProps & { hasFonts: boolean }) {
  const [hasContinued, setHasContinued] = useState(false);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <View className="flex-1 overflow-hidden bg-page">
          <ToastHost>
            <SheetHost device={device}>
              <ErrorBoundary FallbackComponent={Crashed} onError={clearSheets}>
                {hasFonts &&
                  (hasContinued ? (
                    <Stage device={device} startup={startup} />
                  ) : (
                    <WelcomeScreen pages={device.pages} onContinue={() => setHasContinued(true)} />
                  ))}
              </ErrorBoundary>
            </SheetHost>
          </ToastHost>
        </View>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
