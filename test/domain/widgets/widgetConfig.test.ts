import {
  createWidgetConfig,
  isDefaultWidgetConfig,
  widgetConfigSchema,
} from "@/domain/widgets/widgetConfig";

const MINIMAL_RECORD = {
  id: "lock-small-2",
  kind: "lock-small",
  slot: 2,
  affirmationId: null,
  rotateFrom: "all",
  layout: "centered",
  surface: "bare",
  colors: ["#112233"],
  glyph: null,
  textSize: "auto",
  lockStyle: "plain",
  premiumOnly: true,
};

test("fills in the optional design fields", () => {
  expect(widgetConfigSchema.parse(MINIMAL_RECORD)).toMatchObject({
    font: "serifB",
    textColor: null,
  });
});

test.each([
  ["no colors", { colors: [] }],
  ["four colors", { colors: Array(4).fill("#112233") }],
  ["a slot number that differs from the id", { slot: 3 }],
  ["a gradientAngle over 360", { gradientAngle: 361 }],
])("rejects a record with %s", (_, changes) => {
  expect(widgetConfigSchema.safeParse({ ...MINIMAL_RECORD, ...changes }).success).toBe(false);
});

test.each([
  ["home-small", { rotateFrom: "favorites" }, false],
  ["home-small", { surface: "solid" }, true],
  ["lock-small-2", {}, true],
])("%s with %j has premiumOnly %s", (slotId, changes, expectedPremiumOnly) => {
  expect(createWidgetConfig(slotId, changes).premiumOnly).toBe(expectedPremiumOnly);
});

test("a config with only a changed source is not the default", () => {
  expect(isDefaultWidgetConfig(createWidgetConfig("home-small", { rotateFrom: "favorites" }))).toBe(
    false,
  );
});
