import { DEFAULT_APP_DATA } from "@/domain/appData";
import { createWidgetConfig } from "@/domain/widgets/widgetConfig";
import {
  createAffirmations,
  createCategories,
  createNumberedAffirmations,
} from "@/test/helpers/records";
import { createServicesWithData, launchStore } from "@/test/helpers/stores";

const DATA = {
  categories: createCategories(["Health", "Work"]),
  affirmations: createAffirmations(["One", { text: "Two", categoryId: "health" }, "Three"]),
  cloudSettings: {
    ...DEFAULT_APP_DATA.cloudSettings,
    sourceFilter: { type: "category", categoryId: "health" },
  },
  widgetConfigs: [
    createWidgetConfig("home-small", { affirmationId: "affirmation-1", rotateFrom: "health" }),
  ],
};

async function launchWithData(data = DATA) {
  const services = await createServicesWithData(data);
  const { getState } = await launchStore(services);
  return { services, getState };
}

function getTexts({ affirmations }) {
  return affirmations.map(({ text }) => text);
}

describe("deleting an affirmation", () => {
  test("clears the widget pin that names it", async () => {
    const { getState } = await launchWithData();
    await getState().deleteAffirmations(["affirmation-1"]);
    expect(getState().widgetConfigs[0].affirmationId).toBeNull();
  });

  test("keeps the identity of the sections that do not name it", async () => {
    const { getState } = await launchWithData();
    const { widgetConfigs, cardStyle } = getState();
    await getState().deleteAffirmations(["affirmation-0"]);
    expect(getState().widgetConfigs).toBe(widgetConfigs);
    expect(getState().cardStyle).toBe(cardStyle);
  });
});

describe("undoing a deletion", () => {
  test("restores the order, the pin and the card selection", async () => {
    const { getState } = await launchWithData();
    getState().showOnCard("affirmation-1");
    const { affirmations, widgetConfigs, cardStyle } = getState();
    await getState().deleteAffirmations(["affirmation-1"]);
    await getState().undoAffirmationDeletion();
    expect(getState()).toMatchObject({ affirmations, widgetConfigs, cardStyle });
  });

  test("stores an addition that reused a sequenceNumber after the restored rows", async () => {
    const affirmations = createNumberedAffirmations(33);
    const { services, getState } = await launchWithData({ affirmations });
    await getState().deleteAffirmations(["affirmation-31", "affirmation-32"]);
    await getState().addAffirmation({ text: "Added", categoryId: null });
    await getState().undoAffirmationDeletion();
    const restartedStore = await launchStore(services);
    expect(getTexts(restartedStore.getState())).toEqual([...getTexts({ affirmations }), "Added"]);
  });

  test("keeps an edit made after the deletion", async () => {
    const { getState } = await launchWithData();
    await getState().deleteAffirmations(["affirmation-1"]);
    await getState().updateAffirmations(["affirmation-0"], { text: "Edited" });
    await getState().undoAffirmationDeletion();
    expect(getTexts(getState())).toEqual(["Edited", "Two", "Three"]);
  });

  test("keeps a pin set after the deletion", async () => {
    const { getState } = await launchWithData();
    await getState().deleteAffirmations(["affirmation-1"]);
    const widgetConfigs = [createWidgetConfig("home-small", { affirmationId: "affirmation-2" })];
    await getState().commitData({ widgetConfigs });
    await getState().undoAffirmationDeletion();
    expect(getState().widgetConfigs).toBe(widgetConfigs);
  });

  test("restores as uncategorized when the category was deleted meanwhile", async () => {
    const { getState } = await launchWithData();
    await getState().deleteAffirmations(["affirmation-1"]);
    await getState().deleteCategory("health");
    await getState().undoAffirmationDeletion();
    expect(getState().affirmations[1]).toMatchObject({ text: "Two", categoryId: null });
  });
});

describe("deleting a category", () => {
  test("resets the cloud source and the widget rotation that used it", async () => {
    const { getState } = await launchWithData();
    await getState().deleteCategory("health");
    expect(getState().cloudSettings.sourceFilter).toEqual({ type: "all" });
    expect(getState().widgetConfigs[0].rotateFrom).toBe("all");
  });

  test("keeps the identity of the sections that do not use it", async () => {
    const { getState } = await launchWithData();
    const previous = getState();
    await getState().deleteCategory("work");
    for (const name of ["affirmations", "cloudSettings", "widgetConfigs"]) {
      expect(getState()[name]).toBe(previous[name]);
    }
  });
});
