import { entries } from 'expo-file-system';

export const sharedFiles = [];

export async function shareAsync(uri) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  sharedFiles.push({ uri, text: entries.get(uri).toString() });
}
