// A browser has no tracking prompt, and importing the native library there stops the app.
export const getTrackingStatus = async () => 'unavailable';

export const askToTrack = getTrackingStatus;
