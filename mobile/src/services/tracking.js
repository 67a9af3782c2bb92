import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';
import { Platform } from 'react-native';

const STATUSES = { granted: 'allowed', undetermined: 'not_asked' };

async function statusFrom(ask) {
  // Only iOS has a prompt. Android reports "granted" without having asked anyone.
  if (Platform.OS !== 'ios') return 'unavailable';
  try {
    return STATUSES[(await ask()).status] ?? 'denied';
  } catch {
    return 'unavailable';
  }
}

/** 'allowed', 'denied', 'not_asked', or 'unavailable' where the system has no prompt. */
export const getTrackingStatus = () => statusFrom(getTrackingPermissionsAsync);

/** The same, after showing the system's prompt if it has never been shown. */
export const askToTrack = () => statusFrom(requestTrackingPermissionsAsync);
