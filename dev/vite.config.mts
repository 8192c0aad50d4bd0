import path from 'node:path';

import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { servePreviewRoutes } from './preview-server/servePreviewRoutes.mts';

/** React Native libraries keep their browser implementation in `.web.*` files. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
/** Some React Native libraries publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this transform, Reanimated's animations and gesture callbacks do nothing. */
function compileWorklets() {
  return babel({
    exclude:
      /node_modules[/\\](?!react-native-(gesture-handler|reanimated|worklets|zoom-toolkit)[/\\])|\0/,
    presets: [
      {
        preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
        rolldown: {
          filter: {
            code: /['"](worklet|react-native-(gesture-handler|reanimated))['"]/,
          },
        },
      },
    ],
  });
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [
    react(),
    compileWorklets(),
    servePreviewRoutes(process.env.API_URL ?? 'http://127.0.0.1:3000'),
  ],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions },
      plugins: [compileWorklets()],
    },
  },
  server: { host: '127.0.0.1', strictPort: true },
  preview: { host: '127.0.0.1', strictPort: true },
  build: {
    // The build only serves tests, whose stack traces should be readable.
    minify: false,
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'device.html'].map(fileName =>
        path.join(import.meta.dirname, fileName),
      ),
    },
  },
}));
