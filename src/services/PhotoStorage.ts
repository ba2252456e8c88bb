/** Holds the photos that await upload, where neither a restart nor the system removes them. */
export interface PhotoStorage {
  /** Takes over the temporary JPEG at `uri`, and resolves to its file name. */
  savePhoto(uri: string): Promise<string>;
  /** Resolves to a URI for `Image`. It can change between launches, so store only `fileName`. */
  getPhotoUri(fileName: string): Promise<string>;
  readPhoto(fileName: string): Promise<ArrayBuffer>;
  /** Succeeds also if the file does not exist. */
  deletePhoto(fileName: string): Promise<void>;
}
