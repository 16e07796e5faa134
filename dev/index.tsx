import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { browserDevice } from './browserDevice';
import { playPhoneKeyboard } from './standIns/keyboard';

playPhoneKeyboard();
registerRootComponent(() => <App device={browserDevice} />);
