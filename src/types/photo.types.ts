export interface PhotoOwner {
  kind: 'log' | 'journeyEntry';
  id: string;
}

export interface Photo {
  id: string;
  fileName: string;
  checksum: number;
  size: number;
  /** Of the file when it last matched its checksum. Null if that has not been checked. */
  fingerprint: string | null;
}

/** A photo as a form holds it. One that is not saved yet has no id, and is a `data:` URI. */
export interface PhotoDraft {
  photoId: string | null;
  uri: string;
}

export interface Pictures {
  /** The URIs of up to `limit` pictures that the user chose. */
  pickFromGallery(limit: number): Promise<string[]>;
  /**
   * A picture from the camera or the gallery as a small JPEG in base64, with no metadata and so no
   * position. The file at `uri` is deleted, even if it cannot be read.
   */
  takeAsJpeg(uri: string): Promise<string>;
  /** Deletes the originals that were never taken in, because the app died first. */
  deleteLeftovers(): void;
}
