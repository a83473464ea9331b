import { readFileSync } from "node:fs";

import { createFakeKeyValueStorage } from "@/test/fakes/fakeKeyValueStorage";
import { createFakeServices } from "@/test/fakes/fakeServices";
import { getContent, launchDevice, restartDevice, restoreBytes } from "@/test/helpers/backups";
import { launchStore } from "@/test/helpers/stores";

function readFixture(fileName) {
  return readFileSync(`${__dirname}/../fixtures/${fileName}`);
}

function getSections(fileName, reviver = undefined) {
  const file = JSON.parse(readFixture(fileName), reviver);
  for (const field of ["schemaVersion", "createdAt", "photos"]) delete file[field];
  return file;
}

/** Returns the sections of a backup fixture, with each photo's bytes in place of its name. */
function getExpectedContent(fileName) {
  const { photos } = JSON.parse(readFixture(fileName));
  return getSections(fileName, (_key, value) => {
    const photo = photos.find(({ name }) => name === value);
    return photo ? [...Buffer.from(photo.base64, "base64")] : value;
  });
}

async function restoreFixture(fileName) {
  const device = await launchDevice();
  await restoreBytes(device, readFixture(fileName), "replace");
  return getContent(await restartDevice(device));
}

it("restores every value and photo of the version 1 backup", async () => {
  expect(await restoreFixture("backup-v1.json")).toMatchObject(
    getExpectedContent("backup-v1.json"),
  );
});

it("restores a version 1 backup without any optional field", async () => {
  const expected = getSections("backup-v1-minimal.json");
  expected.cardStyle.background = expect.stringMatching(/^photo-/);
  expected.visionBoards[0].tiles[1].imagePath = expect.stringMatching(/^photo-/);
  expected.widgetConfigs[0].id = "lock-small-2";
  expect(await restoreFixture("backup-v1-minimal.json")).toMatchObject(expected);
});

it("loads every value of the version 1 storage dump", async () => {
  const values = Object.entries(JSON.parse(readFixture("storage-v1.json")));
  const store = await launchStore(
    createFakeServices({ keyValueStorage: createFakeKeyValueStorage(values) }),
  );
  expect(store.getState()).toMatchObject({
    ...getSections("backup-v1.json"),
    preferences: { hasCompletedOnboarding: true },
    quarantinedCount: 0,
  });
});
