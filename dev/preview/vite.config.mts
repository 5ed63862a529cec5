import { defineConfig } from 'vite';

const serverUrl = process.env.SERVER_URL ?? 'http://127.0.0.1:3000';

// The `.web` extensions select the libraries' own browser builds; src/ has none.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../../.cache/vite',
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../../.cache/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes,
      // Both occur in the navigation libraries and are harmless in a browser.
      checks: { moduleLevelDirective: false, importIsUndefined: false },
    },
  },
  server: {
    port: 5173,
    strictPort: true,
    proxy: { '/feed/': serverUrl, '/routes': serverUrl },
  },
}));
