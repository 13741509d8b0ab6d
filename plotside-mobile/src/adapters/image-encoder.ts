export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageEncoder {
  /**
   * Decodes `sourceUri` upright, scales it to `computeSize(uprightSize)` and writes a JPEG with
   * `quality` from 0 to 1. Returns the URI of a temporary file.
   */
  encodeJpeg(
    sourceUri: string,
    options: { computeSize(uprightSize: ImageSize): ImageSize; quality: number },
  ): Promise<string>;
}
