import { Share } from 'react-native';
import { showError } from './toast';

export const shareText = (message) =>
  Share.share({ message }).catch(() => showError("Couldn't open sharing. Try again."));
