import { registerRootComponent } from 'expo';

import App from './App';
import { holdSplash } from './services/display';
import { openData } from './store/launch';
import { requestFonts } from './theme/fonts';

holdSplash();
requestFonts();
openData();
registerRootComponent(App);
