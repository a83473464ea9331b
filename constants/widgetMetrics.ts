/** Widget sizes in points on a 393 by 852 point iPhone. Every length below is at these sizes. */
export const WIDGET_REFERENCE_SIZES = {
  "home-small": { width: 158, height: 158 },
  "home-medium": { width: 338, height: 158 },
  "lock-rect": { width: 160, height: 72 },
  "lock-inline": { width: 234, height: 26 },
  "lock-small": { width: 72, height: 72 },
};

export const HOME_WIDGET_CORNER_RADIUS = 22;

export const GLASS_PANEL_INSET = 7;

/** The automatic size is the largest from `min` to `max` at which a text fits. */
export const WIDGET_FONT_SIZES = {
  "home-small": { min: 12, max: 24, xs: 12, s: 14, m: 17, l: 20, xl: 24 },
  "home-medium": { min: 12, max: 28, xs: 14, s: 17, m: 20, l: 24, xl: 28 },
  "lock-rect": { min: 11, max: 19, xs: 11, s: 13, m: 15, l: 17, xl: 19 },
  "lock-inline": { min: 15, max: 15, xs: 15, s: 15, m: 15, l: 15, xl: 15 },
  "lock-small": { min: 10, max: 14, xs: 10, s: 11, m: 12, l: 14, xl: 16 },
};
