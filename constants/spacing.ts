export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 } as const;

export const RADII = { control: 12, group: 16, sheet: 20, card: 28, pill: 999 } as const;

/** Minimum heights in points. Controls grow with the system text size. */
export const SIZES = {
  touchTarget: 44,
  chip: 40,
  searchBar: 48,
  control: 52,
  header: 56,
  floatingButton: 56,
} as const;

/** Bottom padding that lets the last row of a list clear the floating button. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.floatingButton + 2 * SPACING.screen;
