/** The Mornleaf mark, a leaf rising like a sun, as stroked path data in a square view box. */
export const MARK_VIEW_BOX_SIZE = 48;
export const MARK_STROKE_WIDTH = 2.4;
export const MARK_PATH = [
  "M24 6C17.5 12.5 15.5 18 16.4 23.2C17.2 27.8 20.2 31.2 24 33.5C27.8 31.2 30.8 27.8 31.6 23.2C32.5 18 30.5 12.5 24 6Z",
  "M24 19V41",
  "M8 41H40",
  "M7.5 17.5L10.8 19.8M5.5 29.5L9.6 29M40.5 17.5L37.2 19.8M42.5 29.5L38.4 29",
].join("");
