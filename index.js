import { registerRootComponent } from 'expo';

import App from './App';
import { holdSplash } from './services/display';
import { pressOnRelease } from './services/promptTaps';
import { openData } from './store/launch';
import { requestFonts } from './theme/fonts';

holdSplash();
requestFonts();
openData();
pressOnRelease();
registerRootComponent(App);
