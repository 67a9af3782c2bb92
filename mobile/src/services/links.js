import * as Linking from 'expo-linking';

/** Opens a link in the store's own app, or else the system browser. */
export const openLink = (url) => Linking.openURL(url);

/** Resolves to false where there is no settings page to open. */
export const openSystemSettings = () =>
  Linking.openSettings().then(
    () => true,
    () => false,
  );
