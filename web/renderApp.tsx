import '@fontsource/poppins/400.css';
import '@fontsource/poppins/500.css';
import '@fontsource/poppins/600.css';
import '@fontsource/poppins/700.css';
import './document.css';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import type {PlatformServices} from '../src/platform/PlatformServices';

function getElement(elementId: string): HTMLElement {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  return element;
}

export function renderApp(platform: PlatformServices): void {
  // Web Locks, WebCrypto and service workers exist only in a secure context.
  if (!window.isSecureContext) {
    getElement('splash').textContent =
      'Inkleaf needs a secure connection. Open it at an address that starts with https://.';
    return;
  }
  document.fonts.add(
    new FontFace('MaterialDesignIcons', `url("${iconFontUrl}")`, {
      display: 'block',
    }),
  );
  createRoot(getElement('root')).render(<App platform={platform} />);
}
