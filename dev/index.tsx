import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { browserDevice } from './browserDevice';
import { persistTaps } from './standIns/persistTaps';

persistTaps();
registerRootComponent(() => <App device={browserDevice} />);
