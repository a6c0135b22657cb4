/** A presigned PUT request. Its signature covers `headers` and the body's length. */
export interface SignedUpload {
  url: string;
  headers: Record<string, string>;
}

/** The callables of functions/src/media. */
export interface MediaFunctions {
  /** Null when the file is already stored. */
  signMediaUpload: { input: { path: string; size_bytes: number }; output: SignedUpload | null };
  signMediaDownload: { input: { path: string }; output: { url: string } };
  removeMediaFile: { input: { path: string }; output: void };
}
