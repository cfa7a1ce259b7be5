import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs Reanimated's Babel plugin over the app and its libraries, as Metro does for the phone. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.(m?js|tsx?)$/, exclude: /\.vite\/deps/ },
        code: /['"]worklet['"]|react-native-reanimated|Gesture\./,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
