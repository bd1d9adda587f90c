import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { nativeServices } from './app/services/native/nativeServices';

registerRootComponent(() => createElement(App, { services: nativeServices }));
