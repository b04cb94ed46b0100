import type {Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

/** Emits the web app manifest and builds `serviceWorker.ts` from `sourceDirectory`. */
export function createPwaPlugin(sourceDirectory: string): Plugin[] {
  return VitePWA({
    strategies: 'injectManifest',
    srcDir: sourceDirectory,
    filename: 'serviceWorker.ts',
    registerType: 'prompt',
    injectRegister: false,
    includeManifestIcons: false,
    injectManifest: {
      rollupFormat: 'iife',
      globPatterns: ['**/*.{html,js,mjs,css,svg,woff2}', 'assets/*.png'],
    },
    manifest: {
      id: '/app/',
      name: 'Inkleaf',
      short_name: 'Inkleaf',
      description: 'A notebook for you and your team, online or offline.',
      categories: ['productivity'],
      display: 'standalone',
      theme_color: '#212121',
      background_color: '#212121',
      share_target: {
        action: '/app/share-target',
        method: 'POST',
        enctype: 'multipart/form-data',
        params: {
          title: 'title',
          text: 'text',
          url: 'url',
          files: [{name: 'files', accept: ['*/*']}],
        },
      },
      icons: [
        {src: 'icon-192.png', sizes: '192x192', type: 'image/png'},
        {src: 'icon-512.png', sizes: '512x512', type: 'image/png'},
        {
          src: 'icon-maskable-512.png',
          sizes: '512x512',
          type: 'image/png',
          purpose: 'maskable',
        },
      ],
    },
  });
}
