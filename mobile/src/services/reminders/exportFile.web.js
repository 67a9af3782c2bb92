/** Most desktop browsers have no share sheet, so the text is downloaded. */
export async function shareExport(text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }));
  link.download = 'reminders.txt';
  link.click();
  URL.revokeObjectURL(link.href);
}

export function removeExport() {}
