import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createDevice } from './src/native/device';

const device = createDevice();

AppRegistry.registerComponent(name, () => () => createElement(App, { device }));
