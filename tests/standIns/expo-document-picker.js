import { entries } from 'expo-file-system';

/** The bytes of the file that the user will pick; null cancels. */
export const picker = { bytes: null };

export async function getDocumentAsync() {
  if (!picker.bytes) return { canceled: true, assets: null };
  const uri = 'file:///cache/DocumentPicker/picked';
  entries.set(uri, picker.bytes);
  return { canceled: false, assets: [{ uri }] };
}
