import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { nativePlatform } from './src/platform/nativePlatform';

const Root = () => <App platform={nativePlatform} />;

AppRegistry.registerComponent(appName, () => Root);
