export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** How files leave and enter the app. */
export interface Files {
  /** Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  shareZip(name: string, bytes: Uint8Array): Promise<void>;
  sharePdf(name: string, html: string): Promise<void>;
  /** Removes the copies made for sharing and picking. */
  forgetCopies(): void;
}

/** Leaves nothing that a file system would read as a path or refuse. */
export const safeFileName = (name: string): string =>
  name
    .normalize()
    .replace(/[^A-Za-z0-9À-ÖØ-öø-ž]+/g, '-')
    .replace(/^-|-$/g, '');
