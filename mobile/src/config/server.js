import { Platform } from 'react-native';

/** The web app is served by its API. A phone build must be told the address; else this is null. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? '' : null);

export const REQUEST_TIMEOUT_MS = 10_000;
export const GUIDE_TIMEOUT_MS = 30_000;
