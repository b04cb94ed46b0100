import {createWebPlatform} from '../../src/platform/web/createWebPlatform';
import {renderApp} from '../../web/renderApp';

renderApp(createWebPlatform());
