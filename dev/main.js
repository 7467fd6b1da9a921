import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import App from '../App';
import { layout } from '../src/styles/layout';
import {
  browserPlatform,
  getLayoutDirection,
} from './platform/browserPlatform';

const direction = getLayoutDirection();
Object.assign(document.documentElement, {
  dir: direction,
  lang: direction === 'rtl' ? 'ar' : 'en',
});

// Opens any route from the console or a test: navigationRef.navigate('Deadlines').
window.navigationRef = browserPlatform.navigationRef;

createRoot(document.getElementById('root')).render(
  <View dir={direction} style={layout.fill}>
    <App platform={browserPlatform} />
  </View>,
);
