import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const API_PORT = process.env.TURNOUT_API_PORT ?? '8000';

// React Native libraries publish their browser implementations as .web.* files, and JSX in .js files.
const extensions = ['.web.tsx', '.web.ts', '.web.jsx', '.web.js', '.tsx', '.ts', '.jsx', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: 'dev/preview',
    cacheDir: '../.data/vite',
    clearScreen: false,
    plugins: [react()],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    // The dependency scan does not enter the worker that imports sql.js.
    optimizeDeps: {
      include: ['sql.js'],
      rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
    },
    build: {
      outDir: '../../dist/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4096,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
    server: {
      strictPort: true,
      proxy: {
        '/api/': { target: `http://127.0.0.1:${API_PORT}`, ws: true, rewrite: (path) => path.replace(/^\/api/, '') },
      },
    },
  };
});
