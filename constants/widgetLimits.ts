export const MAX_WIDGET_COLOR_COUNT = 3;
export const MAX_GRADIENT_ANGLE = 360;
export const MAX_PRESET_NAME_LENGTH = 30;

/** Three days of hourly rotation. */
export const MAX_POOL_SIZE = 72;

/** The 13 pools of a snapshot and their render specs then stay under 256 KB. */
export const MAX_POOL_BYTES = 16 * 1024;

/** A larger text, such as a long run of emoji, is shortened and never counts as fitting. */
export const MAX_WIDGET_TEXT_BYTES = 3 * 1024;

/** A longer list is measured between frames instead of during a render. */
export const MAX_SYNCHRONOUS_FIT_COUNT = 150;

export const WIDGET_SYNC_DEBOUNCE_MS = 800;
