import { replaceWithBackup } from "@/domain/backup/restoredData";
import { createUserData } from "@/test/helpers/backups";
import { mergeSections } from "@/test/helpers/merges";
import { createAffirmations } from "@/test/helpers/records";

const USER_DATA = createUserData();

describe("mergeBackup", () => {
  it("takes every section of the backup on a fresh install", () => {
    expect(mergeSections({}, USER_DATA).data).toEqual(USER_DATA);
  });
});

describe("replaceWithBackup", () => {
  const collection = { categories: [], affirmations: createAffirmations([{ id: "new" }]) };

  it("keeps a section that the backup does not have", () => {
    const { data } = replaceWithBackup(USER_DATA, collection);
    expect(data).toMatchObject({ ...collection, journalEntries: USER_DATA.journalEntries });
  });

  it("empties a section that is empty in the backup", () => {
    const { data } = replaceWithBackup(USER_DATA, { ...collection, journalEntries: [] });
    expect(data.journalEntries).toEqual([]);
  });

  it("resets the references of kept sections to removed records", () => {
    const { data } = replaceWithBackup(USER_DATA, collection);
    expect(data.cloudSettings.sourceFilter).toEqual({ type: "all" });
    expect(data.widgetConfigs).toMatchObject([{ affirmationId: null }, { rotateFrom: "all" }]);
  });
});
