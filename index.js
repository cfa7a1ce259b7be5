// Must stay first: uuid needs the crypto.getRandomValues polyfill.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import appConfig from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

// Created at module level, because a background notification event mounts no component.
const services = createNativeServices();

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appConfig.name, () => Root);
