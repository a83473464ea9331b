export const MAX_WIDGET_COLOR_COUNT = 3;
export const MAX_GRADIENT_ANGLE = 360;
export const MAX_PRESET_NAME_LENGTH = 30;
