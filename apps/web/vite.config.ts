import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { precompress } from './plugins/precompress.ts';
import { worklets } from './plugins/worklets.ts';

const SUFFIXES = ['.tsx', '.ts', '.mjs', '.jsx', '.js'];
const extensions = [
  ...SUFFIXES.map(suffix => `.web${suffix}`),
  ...SUFFIXES,
  '.json',
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  base: '/app/',
  plugins: [worklets(), react(), precompress()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  build: {
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes },
  },
}));
