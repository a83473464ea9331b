import { haveSamePools } from "@/domain/widgets/slotSource";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";

test.each([
  ["home-small", { surface: "gradient", gradientAngle: 20, textColor: "#000000" }, true],
  ["home-small", { textSize: "xl" }, false],
  ["home-small", { rotateFrom: "favorites" }, false],
  ["home-small", { affirmationId: "affirmation-0" }, false],
  ["lock-small-2", { lockStyle: "frosted" }, false],
])("haveSamePools for the defaults and %s with %j is %s", (slotId, changes, expectedResult) => {
  expect(haveSamePools([], [createWidgetConfig(slotId, changes)])).toBe(expectedResult);
});
