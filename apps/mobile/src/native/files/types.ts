export interface Download {
  id: string;
  fileName: string;
  mimeType: string;
  url: string;
  headers: Record<string, string>;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
  /** The same request through the app's own client, which names the cause when it rejects. */
  fetchWhole: () => Promise<ArrayBuffer>;
}
