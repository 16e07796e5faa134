import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/App';
import { expoDevice } from '@/device/expo';

// The app lifts the splash screen once its fonts are in.
void preventAutoHideAsync();

registerRootComponent(() => <App device={expoDevice} />);
