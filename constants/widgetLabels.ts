export const SLOT_LABELS = {
  "home-small": "Small",
  "home-medium": "Medium",
  "lock-inline": "Inline",
  "lock-rect": "Rectangular",
  "lock-small-1": "Slot 1",
  "lock-small-2": "Slot 2",
  "lock-small-3": "Slot 3",
  "lock-small-4": "Slot 4",
};

export const LAYOUT_LABELS = {
  centered: "Centered",
  corner: "Corner",
  quote: "Quote",
  framed: "Framed",
  margin: "Margin",
  emblem: "Emblem",
  horizon: "Horizon",
  poster: "Poster",
};

export const LOCK_STYLE_LABELS = {
  plain: "Plain",
  frosted: "Frosted",
  outline: "Outline",
  capitals: "Capitals",
  emblem: "Emblem",
  italic: "Italic",
  bold: "Bold",
  quoted: "Quoted",
};

export const SURFACE_LABELS = {
  bare: "Bare",
  solid: "Solid",
  gradient: "Gradient",
  glass: "Glass",
};

export const GRADIENT_TYPE_LABELS = { linear: "Linear", radial: "Radial" };

export const TEXT_SIZE_LABELS = { auto: "Auto", xs: "XS", s: "S", m: "M", l: "L", xl: "XL" };
