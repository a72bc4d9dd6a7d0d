import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { DevApp } from './dev-app';
import { runInSingleTab } from './single-tab';

// Lets the browser's console and the benchmarks navigate without a reload.
Object.assign(window, { router });

runInSingleTab(() => registerRootComponent(DevApp));
