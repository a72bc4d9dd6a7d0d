import { getDefaultConfig } from 'expo/metro-config';

const config = getDefaultConfig(__dirname);

// expo-sqlite runs in a browser as WebAssembly.
export default {
  ...config,
  resolver: { ...config.resolver, assetExts: [...config.resolver.assetExts, 'wasm'] },
};
