import { showError, showSuccess } from './toast';

/** The browser's share sheet where it has one, and otherwise the clipboard. */
export async function shareText(text) {
  try {
    if (navigator.share) {
      await navigator.share({ text });
    } else {
      await navigator.clipboard.writeText(text);
      showSuccess('Copied. Paste it wherever you like.');
    }
  } catch (error) {
    if (error.name !== 'AbortError') showError("This browser won't let the app share or copy.");
  }
}
