export type Links = {
  /** Opens a `tel:` or other URL in the app that handles it, and rejects when there is none. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** The `turnout://` URL that launched the app, reported once. */
  getLaunchUrl(): Promise<string | null>;
  /** Reports each `turnout://` URL opened while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
};
