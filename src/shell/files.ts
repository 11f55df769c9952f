import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from './filesApi';

// In points. iOS takes its margins from here, Android from the page's own style.
const A4 = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

const OUTGOING = 'outgoing';
const PICKED = 'DocumentPicker';

function outgoing(name: string): File {
  const folder = new Directory(Paths.cache, OUTGOING);
  if (!folder.exists) folder.create();
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

const SHEET_OPENS_WITHIN_MS = 500;

/** On iOS the call never settles after Print or Mail was cancelled, so only a failure to open is waited for. */
async function share({ uri }: File, options: SharingOptions): Promise<void> {
  const shared = shareAsync(uri, options);
  if (Platform.OS !== 'ios') return shared;
  await Promise.race([shared, new Promise((opened) => setTimeout(opened, SHEET_OPENS_WITHIN_MS))]);
}

export const files: Files = {
  async pick() {
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    return result.canceled ? null : new File(result.assets[0].uri);
  },

  async shareZip(name, bytes) {
    const file = outgoing(`${name}.zip`);
    file.create();
    file.write(bytes);
    await share(file, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },

  async sharePdf(name, html) {
    const { uri } = await printToFileAsync({ html, ...A4 });
    const file = outgoing(`${name}.pdf`);
    new File(uri).move(file);
    await share(file, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  forgetCopies() {
    for (const name of [OUTGOING, PICKED]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
