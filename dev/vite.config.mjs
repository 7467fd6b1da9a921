import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

// Lets UI libraries resolve their own web builds. The app has no such files.
const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const JSX_LIBRARIES =
  /node_modules\/react-native-(calendars|toast-message|swipe-gestures)\//;

/** React Native code keeps JSX in .js files. */
const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform(code, id) {
    const hasJsx =
      id.endsWith('.js') &&
      (!id.includes('node_modules') || JSX_LIBRARIES.test(id));
    return hasJsx
      ? transformWithOxc(code, id, {
          lang: 'jsx',
          jsx: { runtime: 'automatic', development: false },
        })
      : null;
  },
};

export default defineConfig(({ mode }) => {
  const apiUrl =
    process.env.API_URL ?? `http://localhost:${process.env.PORT ?? 4000}`;
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: '../.vite',
    clearScreen: false,
    plugins: [jsxInJsPlugin],
    define,
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
      dedupe: ['dayjs', 'decimal.js', 'yup'],
    },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
        transform: { define },
      },
    },
    server: {
      port: 5173,
      proxy: {
        '/api/': {
          target: apiUrl,
          ws: true,
          rewrite: path => path.slice('/api'.length),
        },
      },
    },
  };
});
