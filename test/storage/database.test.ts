import { generateJournalEntries } from "@/dev/sampleData/sampleJournal";
import { DEFAULT_APP_DATA } from "@/domain/appData";
import { DEFAULT_CARD_STYLE } from "@/domain/card/cardStyle";
import { createAppStore } from "@/state/appStore";
import { createFakeServices } from "@/test/fakes/fakeServices";
import {
  createAffirmations,
  createCategories,
  createNumberedAffirmations,
} from "@/test/helpers/records";
import { createServicesWithData, launchStore } from "@/test/helpers/stores";

const PREFIX = "mornleaf:v1:generation:1:";

async function getStoredState(services) {
  services.keyValueStorage.remainingWriteCount = Infinity;
  return (await launchStore(services)).getState();
}

function getQuarantinedValues({ keyValueStorage }) {
  return [...keyValueStorage.values]
    .filter(([key]) => key.includes(":quarantine:"))
    .map(([, value]) => value);
}

describe("writes", () => {
  test("a launch writes nothing", async () => {
    const services = createFakeServices();
    await launchStore(services);
    expect(services.keyValueStorage.writtenKeys).toEqual([]);
  });

  test("a favorite writes one chunk of 10,000 affirmations", async () => {
    const services = await createServicesWithData({
      affirmations: createNumberedAffirmations(10_000),
    });
    const store = await launchStore(services);
    await store.getState().updateAffirmations(["affirmation-70"], { isFavorite: true });
    expect(services.keyValueStorage.writtenKeys).toEqual([`${PREFIX}affirmations:2`]);
  });

  test("a deletion writes only the chunk of the deleted affirmation", async () => {
    const services = await createServicesWithData({
      affirmations: createNumberedAffirmations(100),
    });
    await (await launchStore(services)).getState().deleteAffirmations(["affirmation-3"]);
    expect(services.keyValueStorage.writtenKeys).toEqual([`${PREFIX}affirmations:0`]);
  });

  test("a full chunk of 10 KB affirmations is within the value limit", async () => {
    const text = `a${"\u0301".repeat(5119)}`;
    const services = await createServicesWithData({
      affirmations: createAffirmations(Array(32).fill(text)),
    });
    expect((await getStoredState(services)).affirmations).toHaveLength(32);
  });

  test("concurrent changes are stored in call order", async () => {
    const services = createFakeServices();
    const { addAffirmation } = (await launchStore(services)).getState();
    const texts = Array.from({ length: 40 }, (_, index) => `Text ${index}`);
    await Promise.all(texts.map((text) => addAffirmation({ text, categoryId: null })));
    expect((await getStoredState(services)).affirmations.map(({ text }) => text)).toEqual(texts);
  });

  test("a failed write resolves to false and is stored by the next write", async () => {
    const services = createFakeServices();
    const { addAffirmation } = (await launchStore(services)).getState();
    services.keyValueStorage.remainingWriteCount = 0;
    expect(await addAffirmation({ text: "One", categoryId: null })).toBe(false);
    services.keyValueStorage.remainingWriteCount = Infinity;
    await addAffirmation({ text: "Two", categoryId: null });
    expect((await getStoredState(services)).affirmations).toHaveLength(2);
  });

  test("a stop at any write of a change keeps saved records and valid references", async () => {
    const savedAffirmations = createNumberedAffirmations(32);
    const additions = Array(40).fill({ categoryId: "health" });
    const affirmations = createAffirmations([...savedAffirmations, ...additions]);
    let isSaved = false;
    for (let writeCount = 0; !isSaved; writeCount += 1) {
      const services = await createServicesWithData({ affirmations: savedAffirmations });
      const store = await launchStore(services);
      services.keyValueStorage.remainingWriteCount = writeCount;
      isSaved = await store
        .getState()
        .commitData({ affirmations, categories: createCategories(["Health"]) });

      const stored = await getStoredState(services);
      expect(stored.affirmations.slice(0, 32)).toEqual(savedAffirmations);
      if (stored.affirmations.length > 32) expect(stored.categories).toHaveLength(1);
      if (isSaved) expect(stored.affirmations).toEqual(affirmations);
    }
  });

  test("a stop at any write of replaceData leaves all old data or all new data", async () => {
    const oldData = { affirmations: createAffirmations(["Old"]), categories: [] };
    const newData = {
      affirmations: createNumberedAffirmations(70),
      categories: createCategories(["New"]),
    };
    let isReplaced = false;
    for (let writeCount = 0; !isReplaced; writeCount += 1) {
      const services = await createServicesWithData(oldData);
      const store = await launchStore(services);
      services.keyValueStorage.remainingWriteCount = writeCount;
      isReplaced = await store
        .getState()
        .replaceData({ ...DEFAULT_APP_DATA, ...newData })
        .then(
          () => true,
          () => false,
        );
      expect(await getStoredState(services)).toMatchObject(isReplaced ? newData : oldData);
    }
  });
});

describe("reads", () => {
  test("the startup sections load without a key scan", async () => {
    const services = await createServicesWithData({ affirmations: createNumberedAffirmations(40) });
    services.keyValueStorage.keyScanCount = 0;
    await createAppStore(services).getState().loadStartupSections();
    expect(services.keyValueStorage.keyScanCount).toBe(0);
  });

  test("the startup load reads no journal or board key", async () => {
    const services = await createServicesWithData({
      journalEntries: generateJournalEntries(10, new Date()),
    });
    services.keyValueStorage.readKeys.length = 0;
    await createAppStore(services).getState().loadStartupSections();
    expect(services.keyValueStorage.readKeys.join()).not.toMatch(/journal|visionBoards/);
  });

  test("a failed read affects only its own section", async () => {
    const services = await createServicesWithData({ affirmations: createAffirmations(["One"]) });
    services.keyValueStorage.failingReadPattern = "cardStyle";
    const { loadStatuses } = await getStoredState(services);
    expect(loadStatuses).toMatchObject({ cardStyle: "failed", affirmations: "loaded" });
  });

  test("a section is not written after its read failed", async () => {
    const services = await createServicesWithData({ affirmations: createAffirmations(["One"]) });
    services.keyValueStorage.failingReadPattern = "affirmations";
    const { addAffirmation } = await getStoredState(services);
    expect(() => addAffirmation({ text: "Two", categoryId: null })).toThrow(
      /before they are loaded/,
    );
    expect(services.keyValueStorage.writtenKeys).toEqual([]);
  });

  test("an invalid record is quarantined and the rest of its chunk loads", async () => {
    const [validRecord, invalidRecord] = createAffirmations(["One", { isFavorite: "yes" }]);
    const services = await createServicesWithData({ affirmations: [validRecord, invalidRecord] });
    expect((await getStoredState(services)).affirmations).toEqual([validRecord]);
    expect(getQuarantinedValues(services)).toEqual([JSON.stringify(invalidRecord)]);
  });

  test("an invalid record is reported on one launch only", async () => {
    const services = await createServicesWithData({
      affirmations: createAffirmations([{ text: "" }]),
    });
    expect((await getStoredState(services)).quarantinedCount).toBe(1);
    expect((await getStoredState(services)).quarantinedCount).toBe(0);
  });

  test("a value that is not JSON is quarantined whole", async () => {
    const services = await createServicesWithData({ affirmations: createAffirmations(["One"]) });
    services.keyValueStorage.values.set(`${PREFIX}affirmations:0`, '[{"id":');
    await launchStore(services);
    expect(getQuarantinedValues(services)).toEqual(['[{"id":']);
  });

  test("a section fails to load when its quarantine copy cannot be written", async () => {
    const services = await createServicesWithData({
      affirmations: createAffirmations([{ text: "" }]),
    });
    services.keyValueStorage.remainingWriteCount = 0;
    expect((await launchStore(services)).getState().loadStatuses.affirmations).toBe("failed");
  });

  test("a corrupt index loses no affirmation", async () => {
    const services = await createServicesWithData({ affirmations: createNumberedAffirmations(70) });
    services.keyValueStorage.values.set(`${PREFIX}index:affirmations`, "[0,");
    expect((await getStoredState(services)).affirmations).toHaveLength(70);
  });
});

describe("photo cleanup at launch", () => {
  async function createServicesWithPhotos(data = {}) {
    const cardStyle = { ...DEFAULT_CARD_STYLE, background: "used.jpg" };
    const services = await createServicesWithData({ cardStyle, ...data });
    for (const name of ["used.jpg", "unused.jpg"])
      services.fileStorage.files.set(`photos/${name}`, new Uint8Array(1));
    return services;
  }

  test("removes only unreferenced photos", async () => {
    const services = await createServicesWithPhotos();
    await launchStore(services);
    expect(services.fileStorage.listFileNames("photos")).toEqual(["used.jpg"]);
  });

  test("removes nothing after a failed read", async () => {
    const services = await createServicesWithPhotos();
    services.keyValueStorage.failingReadPattern = "cardStyle";
    await launchStore(services);
    expect(services.fileStorage.listFileNames("photos")).toHaveLength(2);
  });

  test("removes nothing while a record is in quarantine", async () => {
    const services = await createServicesWithPhotos({
      affirmations: createAffirmations([{ text: "" }]),
    });
    await launchStore(services);
    await launchStore(services);
    expect(services.fileStorage.listFileNames("photos")).toHaveLength(2);
  });
});
