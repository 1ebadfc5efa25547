import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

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

function createWorkletsPlugin(): ReturnType<typeof babel> {
  return babel({
    include: [
      /node_modules[\\/]react-native-(sortables|reanimated|worklets|gesture-handler)[\\/].*\.js$/,
    ],
    exclude: [],
    plugins: ['react-native-worklets/plugin'],
  });
}

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: String(mode !== 'production')};
  return {
    root: import.meta.dirname,
    define,
    plugins: [react(), createWorkletsPlugin()],
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions,
      tsconfigPaths: true,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        transform: {define},
        plugins: [createWorkletsPlugin()],
      },
    },
  };
});
