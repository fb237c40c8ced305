export type Documents = {
  /** Opens the share sheet for a FileSystem `path`. Resolves to false when the user dismisses it. */
  shareFile(path: string, mimeType: string): Promise<boolean>;
  /** Opens the share sheet for a text or an address. Resolves to false when the user dismisses it. */
  shareText(text: string): Promise<boolean>;
  /** The URI of a temporary copy of the picked zip file, or null when the user cancels. */
  pickZipFile(): Promise<string | null>;
};
