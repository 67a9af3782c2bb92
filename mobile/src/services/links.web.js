import { Linking } from 'react-native';

// expo-linking would replace the app's own tab; this opens a new one.
export const openLink = (url) => Linking.openURL(url);

export const openSystemSettings = async () => false;
