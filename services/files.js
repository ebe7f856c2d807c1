import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = () => new Directory(Paths.cache, 'exports');

/** Another app may read an export after the share sheet has closed, so it stays until the next. */
export function clearExports() {
  if (outbox().exists) outbox().delete();
}

/** Offers JSON `text` as a file through the system's share sheet. */
export async function shareFile(name, text) {
  clearExports();
  outbox().create();
  const file = new File(outbox(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Lets the user pick a file. Resolves to `{ bytes }`, `{ tooLarge: true }`, or null if cancelled. */
export async function pickFile(maxBytes) {
  // Mail and cloud drives label JSON in many ways, so every type is allowed.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const copy = new File(assets[0].uri);
  try {
    return copy.size > maxBytes ? { tooLarge: true } : { bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}
