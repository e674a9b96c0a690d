import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/**
 * Reanimated learns what an animated style depends on from its Babel plugin.
 * Babel is slow, so only the files that can hold a worklet go through it.
 */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: /\.[jt]sx?$/,
          exclude: /node_modules\/(?!@gorhom\/)/,
        },
        code: /react-native-(reanimated|worklets)|['"]worklet['"]/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
