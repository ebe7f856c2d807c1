import { getDocumentAsync } from 'expo-document-picker';

let exportUrl = null;

export function clearExports() {
  if (exportUrl) URL.revokeObjectURL(exportUrl);
}

export async function shareFile(name, text) {
  clearExports();
  exportUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: exportUrl, download: name }).click();
}

export async function pickFile(maxBytes) {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ file }] = assets;
  return file.size > maxBytes ? { tooLarge: true } : { bytes: await file.arrayBuffer() };
}
