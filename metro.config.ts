import { getDefaultConfig, type MetroConfig } from 'expo/metro-config';

const defaults: MetroConfig = getDefaultConfig(__dirname);

const config: MetroConfig = {
  ...defaults,
  transformer: {
    ...defaults.transformer,
    // A browser runs a module when it is first used, so that the balance waits only for what draws it.
    // A module that must run at the start is imported for its effect alone, in index.ts.
    getTransformOptions: async (_entryFiles, { platform }) => ({
      transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
    }),
  },
};

export default config;
