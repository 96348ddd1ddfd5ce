/** A face as a vector of length 1. Only those of one model can be compared. */
export type Embedding = Float32Array;

/** What is kept of an uploaded photo. */
export interface KeptPhoto {
  /** Upright and small, with no metadata. */
  jpeg: Uint8Array;
  fingerprint: Uint8Array;
}

export interface Reading<Face = Embedding> {
  embedding: Face;
  photo: KeptPhoto;
}

/**
 * Turns photos into embeddings. Every call refuses, with an ApiError, a file
 * that is not a usable photo, and answers `unavailable` when overloaded.
 */
export interface FaceMatcher {
  /** Names the weights that made an embedding. */
  readonly modelHash: string;
  /** Refuses a photo that does not show exactly one clear face. */
  readEnrollment(photo: Uint8Array): Promise<Reading>;
  /** Reads the largest face, or null when that is missing or unclear. */
  readPunch(photo: Uint8Array): Promise<Reading<Embedding | null>>;
  /** Finishes the photos that it has accepted, then stops. */
  close(): Promise<void>;
}
