import {createWebPlatform} from '../src/platform/web/createWebPlatform';
import {renderApp} from './renderApp';

renderApp(createWebPlatform());
