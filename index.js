import './src/bootstrap/polyfills';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import App from './App';
import { name } from './app.json';
import { createPhoneServices } from './src/bootstrap/phoneServices';
import { startApp } from './src/bootstrap/startApp';

const store = startApp(createPhoneServices());
const hideSplash = () => BootSplash.hide({ fade: true });

AppRegistry.registerComponent(name, () => () => (
  <App store={store} onStarted={hideSplash} />
));
