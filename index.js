import { registerRootComponent } from 'expo';

import App from './App';
import { holdSplash } from './services/display';
import { openData } from './store/launch';

holdSplash();
openData();
registerRootComponent(App);
