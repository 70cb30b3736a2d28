/** Identifies a stored photo. Persist this, not its URI, which changes when iOS updates the app. */
export type PhotoId = string;

/**
 * Image files that the app keeps, outside temporary storage, until they are uploaded. They are JPEG,
 * except that a PNG or GIF from the gallery keeps its format. They are never HEIC.
 */
export interface Photos {
  /** Resolves to null when the user cancels. Needs no permission. */
  pickFromGallery(): Promise<PhotoId | null>;
  /** An image source URI, valid until the app restarts. */
  getUri(photoId: PhotoId): string;
  /**
   * A body for `fetch` with the photo as the multipart part `file`, or null when the photo no longer
   * exists. Set no Content-Type header.
   */
  createUploadBody(photoId: PhotoId): Promise<FormData | null>;
  /** Does nothing when the photo does not exist. */
  deletePhoto(photoId: PhotoId): Promise<void>;
}
