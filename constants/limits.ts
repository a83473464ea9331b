/** Lengths count grapheme clusters. Byte limits count UTF-8. */
export const MAX_AFFIRMATION_LENGTH = 280;
export const MAX_AFFIRMATION_BYTES = 10 * 1024;
export const MAX_CATEGORY_NAME_LENGTH = 30;

export const MAX_PHOTO_DIMENSION = 2048;

export const MIN_CARD_SCALE = 0.7;
export const MAX_CARD_SCALE = 1;
export const MIN_CARD_TEXT_SIZE = 16;
export const MAX_CARD_TEXT_SIZE = 40;

export const MIN_TEXT_CONTRAST = 4.5;
