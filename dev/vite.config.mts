import react from '@vitejs/plugin-react'
import { createLogger, defineConfig, type Logger, type ProxyOptions } from 'vite'

import { apiPort, previewPort } from './ports.mjs'

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const

/** The API has no path prefix, so it gets every path that is not one of the preview's files. */
const API_PATH = '^/(?!assets/|node_modules/|[^?]*\\.(tsx?|html)(\\?|$))[a-z]'
const SERVER_PAGE_PATH = /^\/(admin|auth|calendars|dev|docs|healthz)\b/
const WEBSOCKET_DISCONNECT_MESSAGE = /ws proxy (socket )?error:.*\b(ECONNRESET|EPIPE)\b/s

const apiProxy: ProxyOptions = {
  target: `http://127.0.0.1:${apiPort}`,
  ws: true,
  // A page load of a path such as /registrations/<id> is a deep link into the app.
  bypass: ({ headers, url = '' }) =>
    headers.accept?.includes('text/html') && !SERVER_PAGE_PATH.test(url)
      ? '/index.html'
      : undefined,
}

/** Omits the stack trace that the proxy logs whenever a closing browser drops its WebSocket. */
function createFilteredLogger(): Logger {
  const logger = createLogger(undefined, { allowClearScreen: false })
  const logError = logger.error
  logger.error = (message, options) => {
    if (!WEBSOCKET_DISCONNECT_MESSAGE.test(message)) logError(message, options)
  }
  return logger
}

export default defineConfig(({ command, mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  clearScreen: false,
  // A custom logger overrides --logLevel, and a build has no proxy.
  customLogger: command === 'serve' ? createFilteredLogger() : undefined,
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    // With Vite's `jsnext:main`, moment and its locales would load separate copies of moment.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  server: { port: previewPort, strictPort: true, proxy: { [API_PATH]: apiProxy } },
  preview: { port: previewPort },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'preview-callback.html'].map(
        (name) => `${import.meta.dirname}/${name}`,
      ),
      moduleTypes,
    },
  },
}))
