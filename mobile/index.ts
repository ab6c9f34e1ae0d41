import './global.css';
import './translation';

import { registerRootComponent } from 'expo';

import App from './app/App';
import { getRuntime } from './lib/runtime';
import { scheduleInBackground } from './lib/services/background/backgroundTask';
import { thisDevice } from './lib/thisDevice';

scheduleInBackground(() => getRuntime(thisDevice).sendInBackground());
registerRootComponent(App);
