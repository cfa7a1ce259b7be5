import { defineConfig } from 'vite';

import { createCatalogPlugin } from './dev/server/catalogPlugin.mts';
import { createWorkletsPlugin } from './dev/server/workletsPlugin.mts';

// The libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'dev',
  // The browser tests have their own dependency cache, so that they can run beside `npm run dev`.
  cacheDir: mode === 'test' ? '../node_modules/.cache/test/.vite' : undefined,
  plugins: [createWorkletsPlugin(), createCatalogPlugin()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [createWorkletsPlugin()] },
  },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 5000 },
}));
