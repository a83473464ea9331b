import type { ReactElement } from "react";

import { FONT_FAMILIES, SERIF_FONT_LABELS, SERIF_FONTS, type SerifFont } from "@/constants/fonts";

import SegmentedControl from "./SegmentedControl";

const FONT_OPTIONS = SERIF_FONTS.map((font) => ({
  value: font,
  label: SERIF_FONT_LABELS[font],
  fontFamily: FONT_FAMILIES[font],
}));

type Props = { font: SerifFont; onChange: (font: SerifFont) => void };

export default function FontPicker({ font, onChange }: Props): ReactElement {
  return <SegmentedControl label="Font" options={FONT_OPTIONS} value={font} onChange={onChange} />;
}
