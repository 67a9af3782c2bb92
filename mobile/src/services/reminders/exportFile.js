import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportFile = () => new File(Paths.cache, 'reminders.txt');

/** Offers the text as a file in the system's share sheet. */
export async function shareExport(text) {
  const file = exportFile();
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/plain',
    UTI: 'public.plain-text',
    dialogTitle: 'Export reminders',
  });
}

/** The file outlasts the share sheet, since the receiving app may read it later. */
export function removeExport() {
  const file = exportFile();
  if (file.exists) file.delete();
}
