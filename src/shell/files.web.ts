import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from './filesApi';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

let printed: HTMLIFrameElement | undefined;

export const files: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    return file ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
  },

  async shareZip(name, bytes) {
    const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'application/zip' }));
    Object.assign(document.createElement('a'), { href, download: `${name}.zip` }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  },

  // expo-print would print the app's own page, so the report is printed from a frame.
  async sharePdf(name, html) {
    files.forgetCopies();
    const frame = (printed = Object.assign(document.createElement('iframe'), {
      title: name,
      srcdoc: html,
      tabIndex: -1,
      ariaHidden: 'true',
    }));
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    await new Promise((loaded) => {
      frame.addEventListener('load', loaded);
      document.body.append(frame);
    });
    // "Save as PDF" suggests the page's title as the file's name.
    const { title } = document;
    document.title = name;
    frame.contentWindow?.print();
    document.title = title;
  },

  forgetCopies: () => printed?.remove(),
};
