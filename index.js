import './src/bootstrap/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createPhoneServices } from './src/bootstrap/phoneServices';
import { startApp } from './src/bootstrap/startApp';

const store = startApp(createPhoneServices());

AppRegistry.registerComponent(name, () => () => <App store={store} />);
