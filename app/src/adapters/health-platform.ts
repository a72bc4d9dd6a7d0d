import * as healthKit from '@kingstinct/react-native-healthkit';
import { applicationId } from 'expo-application';
import { Platform } from 'react-native';
import * as healthConnect from 'react-native-health-connect';
import { createHealthConnectPlatform } from './health-connect';
import { createHealthKitPlatform } from './health-kit';

if (applicationId === null) throw new Error(`applicationId is null on Platform.OS=${Platform.OS}`);

export const nativeHealthPlatform =
  Platform.OS === 'ios'
    ? createHealthKitPlatform(healthKit, applicationId)
    : createHealthConnectPlatform(healthConnect, applicationId);
