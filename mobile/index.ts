import 'intl-pluralrules';
import './services/push/background';
import { registerRootComponent } from 'expo';
import { App } from './app/App';

registerRootComponent(App);
