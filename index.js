import './src/phone/polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { backendUrl, name } from './app.json';
import { App } from './src/App';
import { thresholdRules } from './src/i18n/thresholdRules';
import { reportCrashes } from './src/phone/crashes';
import { removePickerLeftovers } from './src/phone/imagePicker';
import { phonePorts } from './src/phone/ports';

const ports = phonePorts(backendUrl);
reportCrashes(ports.analytics);
void removePickerLeftovers();

const Root = () => createElement(App, { ports, rules: thresholdRules });
AppRegistry.registerComponent(name, () => Root);
