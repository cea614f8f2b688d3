import './src/device/prepareRuntime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createDevice } from './src/device/createDevice';

const device = createDevice();

registerRootComponent(() => createElement(App, { device }));
