export const MAX_CLOUD_PHRASE_COUNT = 30;
export const MIN_CLOUD_FONT_SIZE = 15;
export const MIN_CLOUD_SPEED = 0.25;
export const MAX_CLOUD_SPEED = 2;

/** The least distance between two phrases at rest, in points. Each may move through half of it. */
export const PHRASE_GAP = 6;
export const PHRASE_HIT_SLOP = PHRASE_GAP / 2;

/** The least distance from a phrase at rest to the stage's edge. All phrases move through it. */
export const STAGE_MARGIN = 10;
