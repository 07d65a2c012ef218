import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { buildReaderPage } from '../scripts/readerPage.mjs';

buildReaderPage();

// `.web.js` lets libraries find the browser files that they ship themselves.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react({ compiler: true })],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  define: { global: 'globalThis' },
  server: { host: '127.0.0.1' },
});
