/** In points. */
export const THUMBNAIL_WIDTH = 240
export const THUMBNAIL_ASPECT_RATIO = 0.91
/** A tile is too small for the margins that the Viewer leaves. */
export const THUMBNAIL_ZOOM = 1.15
