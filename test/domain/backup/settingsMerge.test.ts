import { DEFAULT_APP_DATA } from "@/domain/appData";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import { createUserData, LATER } from "@/test/helpers/backups";
import { getValues, mergeSection, mergeSections } from "@/test/helpers/merges";

const USER_DATA = createUserData();

const { cardStyle, cloudSettings } = DEFAULT_APP_DATA;

it("takes the card style, and keeps the selection, when only the selection was changed", () => {
  const selection = { selectedAffirmationId: "affirmation-1", selectedDate: "2027-01-11" };
  const local = { ...USER_DATA, cardStyle: { ...cardStyle, ...selection } };
  expect(mergeSections(local, USER_DATA).data.cardStyle).toEqual({
    ...USER_DATA.cardStyle,
    ...selection,
  });
});

it.each([
  ["cardStyle", { ...cardStyle, font: "serifC" }],
  ["cloudSettings", { ...cloudSettings, speed: 2 }],
])("keeps a %s that is not the default", (name, localValue) => {
  expect(mergeSections({ [name]: localValue }, USER_DATA).data[name]).toEqual(localValue);
});

it("takes a widget config only for a slot that has its default", () => {
  const local = [
    createWidgetConfig("home-small", { rotateFrom: "favorites" }),
    createWidgetConfig("lock-small-2"),
  ];
  expect(mergeSections({ widgetConfigs: local }, USER_DATA).data.widgetConfigs).toEqual([
    local[0],
    USER_DATA.widgetConfigs[1],
  ]);
});

it("unites presets by id", () => {
  const [preset] = USER_DATA.widgetPresets;
  const merged = mergeSection("widgetPresets", [preset], [preset, { ...preset, id: "other" }]);
  expect(getValues(merged, "id")).toEqual(["preset", "other"]);
});

it("unites program progress", () => {
  const [progress] = USER_DATA.programProgress;
  const later = { runNumber: 2, lastSessionAt: LATER };
  const incoming = { ...progress, ...later, completedStepIds: ["step-2"], startedAt: LATER };
  expect(mergeSection("programProgress", [progress], [incoming])).toEqual([
    { ...progress, ...later, completedStepIds: ["step-1", "step-2"] },
  ]);
});
