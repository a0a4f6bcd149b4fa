export type PhotoOwner = { logId: string } | { journeyEntryId: string };

export interface Photo {
  id: string;
  fileName: string;
  checksum: number;
  size: number;
}

/** A photo as a form holds it. One that is not saved yet has no id. */
export interface PhotoDraft {
  photoId: string | null;
  uri: string;
}

export interface Pictures {
  /** The URIs of up to `limit` pictures that the user chose. */
  pickFromGallery(limit: number): Promise<string[]>;
  /** The picture as a small JPEG with no metadata, and so no position. */
  shrink(uri: string): Promise<Uint8Array>;
}
