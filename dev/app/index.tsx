import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevApp } from './dev-app';
import { runInSingleTab } from './single-tab';

runInSingleTab(() => registerRootComponent(DevApp));
