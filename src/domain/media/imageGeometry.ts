export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** An upright JPEG without the source's metadata. */
export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

/** The largest size with the proportions of `content` that fits in `frame`. */
export function fitSize(content: Size, frame: Size): Size {
  const scale = Math.min(frame.width / content.width, frame.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** In whole pixels. Never enlarges. */
export function limitSize({ width, height }: Size, maxEdgePixels: number): Size {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
