import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { WIDGET_SYNC_DEBOUNCE_MS } from "@/constants/widgetLimits";
import { createFakeServices } from "@/test/fakes/fakeServices";
import { chooseBackupFile, openBackupScreen, shareBackup } from "@/test/helpers/backupScreens";
import {
  createDraft,
  createEntry,
  createUserData,
  encodeBackup,
  encodePhotos,
  PHOTOS,
} from "@/test/helpers/backups";
import { createAffirmations } from "@/test/helpers/records";
import {
  flushEffects,
  openTab,
  pressButton,
  renderApp,
  renderAppWithData,
  restartApp,
} from "@/test/helpers/renderApp";

const BACKUP_BYTES = encodeBackup({ ...createUserData(), photos: encodePhotos(PHOTOS) });
const LOCAL_DATA = {
  affirmations: createAffirmations([{ id: "local", text: "I am calm" }]),
  journalEntries: [createEntry({ body: "Written on this phone" })],
};

async function renderBackupScreen() {
  const services = await renderAppWithData(LOCAL_DATA);
  await openBackupScreen();
  return services;
}

async function renderPreview(content = BACKUP_BYTES) {
  const services = await renderBackupScreen();
  await chooseBackupFile(services, content);
  return services;
}

describe("export", () => {
  it("says that the file is the only way to a new phone and is not encrypted", async () => {
    await renderBackupScreen();
    expect(screen.getByText(/only way to move it to a new one/)).toBeOnTheScreen();
    expect(screen.getByText(/not encrypted/)).toBeOnTheScreen();
  });

  it("shows the date of the last backup file", async () => {
    await shareBackup(await renderBackupScreen());
    expect(screen.getByRole("heading", { name: "Jan 11, 2027" })).toBeOnTheScreen();
  });

  it("does not call a shared file saved", async () => {
    await shareBackup(await renderBackupScreen());
    expect(screen.getByText("Backup file created")).toBeOnTheScreen();
    expect(screen.queryByText(/saved/i)).toBeNull();
  });

  it("confirms a file that was saved to a directory", async () => {
    await renderBackupScreen();
    await pressButton("Save to a folder");
    expect(screen.getByText("Backup saved")).toBeOnTheScreen();
  });

  it("shows a full disk", async () => {
    const services = await renderBackupScreen();
    services.fileStorage.remainingWriteCount = 0;
    await pressButton("Share backup");
    expect(screen.getByText("The backup couldn’t be created")).toBeOnTheScreen();
  });

  it("shares nothing after Cancel", async () => {
    const services = await renderBackupScreen();
    fireEvent.press(screen.getByRole("button", { name: "Share backup" }));
    fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
    await flushEffects();
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});

describe("restore", () => {
  it("previews the counts before anything is written", async () => {
    const services = await renderPreview();
    expect(
      screen.getByText("3 affirmations, 2 categories", { normalizer: (text) => text }),
    ).toBeOnTheScreen();
    expect(services.keyValueStorage.writtenKeys).toEqual([]);
  });

  it("shows the invalid field beneath the error", async () => {
    await renderPreview(encodeBackup({ affirmations: createAffirmations([""]) }));
    expect(screen.getByText(/missing or invalid: affirmations\[0\]\.text/)).toBeOnTheScreen();
  });

  it("shows an error when the picker fails", async () => {
    const services = await renderBackupScreen();
    services.documentPicker.pickDocument.mockRejectedValue(new Error("No provider"));
    await pressButton(/^Restore from backup/);
    await pressButton("Choose a file");
    expect(screen.getByText(/couldn’t open the file/)).toBeOnTheScreen();
  });

  it("returns to the file prompt after Cancel", async () => {
    const services = await renderBackupScreen();
    const openChunks = () => new Promise((resolve) => setTimeout(resolve, 5000, [BACKUP_BYTES]));
    const document = { name: "backup.json", byteCount: BACKUP_BYTES.length, openChunks };
    services.documentPicker.pickDocument.mockResolvedValue(document);
    await pressButton(/^Restore from backup/);
    await pressButton("Choose a file");
    await pressButton("Cancel");
    await flushEffects(5000);
    expect(screen.getByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
  });

  it("removes the staged photos when the preview is left", async () => {
    const services = await renderPreview();
    await pressButton("Back");
    expect(services.fileStorage.listFileNames("photos")).toEqual([]);
  });

  it("says what Replace removes, and writes nothing when that is cancelled", async () => {
    const services = await renderPreview();
    await pressButton("Replace");
    expect(
      screen.getByText(/removes: • 1 affirmation • 1 journal entry Also replaced: card style/),
    ).toBeOnTheScreen();
    await pressButton("Cancel");
    expect(services.keyValueStorage.writtenKeys).toEqual([]);
  });

  it("warns before Replace of journal writing that the backup does not have", async () => {
    await renderPreview();
    await pressButton("Replace");
    expect(screen.getByText(/^1 journal entry has writing that isn’t in/)).toBeOnTheScreen();
  });

  it.each([
    ["has every entry", LOCAL_DATA],
    ["has no journal section", {}],
  ])("gives no warning about the journal when the backup %s", async (_description, sections) => {
    await renderPreview(encodeBackup(sections));
    await pressButton("Replace");
    expect(screen.getByText(/^This can’t be undone/)).toBeOnTheScreen();
  });

  it("writes nothing when the second tap of a double tap reaches the confirm button", async () => {
    const services = await renderPreview();
    await pressButton("Replace");
    await pressButton("Remove and replace");
    await flushEffects(1000);
    expect(services.keyValueStorage.writtenKeys).toEqual([]);
  });

  it("replaces the journal after the second confirmation", async () => {
    await renderPreview();
    await pressButton("Replace");
    await flushEffects(1000);
    await pressButton("Remove and replace");
    await pressButton("Go to Today");
    await openTab("Journal");
    expect(screen.getByText("Before breakfast")).toBeOnTheScreen();
    expect(screen.queryByText("Written on this phone")).toBeNull();
  });

  it.each([
    ["what was added", /^2 added · 1 updated$/],
    ["that both versions of an entry were kept", /1 journal entry differed/],
    ["how many photos were missing", /2 photos were missing/],
    ["how Premium comes back", /Restore purchases/],
  ])("says in the result %s", async (_description, expectedText) => {
    await renderPreview(encodeBackup(createUserData()));
    await pressButton("Merge");
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows a failed write and offers the restore again", async () => {
    const services = await renderPreview();
    services.keyValueStorage.remainingWriteCount = 2;
    await pressButton("Merge");
    expect(screen.getByText("The backup couldn’t be restored")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Merge" })).toBeEnabled();
  });

  it("syncs the restored affirmations to the widgets", async () => {
    const services = await renderPreview(
      encodeBackup({ affirmations: createAffirmations(["I am new"]) }),
    );
    await pressButton("Merge");
    await flushEffects(WIDGET_SYNC_DEBOUNCE_MS);
    expect(JSON.stringify(services.widgetBridge.snapshots.at(-1))).toContain("I am new");
  });
});

describe("restore from Onboarding", () => {
  async function restoreOnFreshInstall() {
    const services = await renderApp(createFakeServices());
    await chooseBackupFile(services, BACKUP_BYTES);
    await pressButton("Restore");
    return services;
  }

  it("stays on the result", async () => {
    await restoreOnFreshInstall();
    expect(screen.getByRole("heading", { name: "Backup restored" })).toBeOnTheScreen();
  });

  it.each(["Go to Today", "Back"])("ends on Today after %s", async (buttonName) => {
    await restoreOnFreshInstall();
    await pressButton(buttonName);
    expect(screen.getByRole("tab", { name: "Today", selected: true })).toBeOnTheScreen();
  });

  it("does not show Onboarding again when the app is stopped on the result", async () => {
    await restartApp(await restoreOnFreshInstall());
    expect(screen.getByRole("tab", { name: "Today", selected: true })).toBeOnTheScreen();
  });
});

describe("the reminder in the Journal", () => {
  const TITLE = "Keep a copy of your journal";
  const OLD_TIMES = {
    createdAt: "2026-11-01T08:00:00.000Z",
    updatedAt: "2026-11-01T08:00:00.000Z",
  };

  async function renderJournal(data = { journalEntries: [createEntry(OLD_TIMES)] }) {
    const services = await renderAppWithData(data);
    await openTab("Journal");
    return services;
  }

  it("is absent for recent writing", async () => {
    await renderJournal(LOCAL_DATA);
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it("is shown for an old draft", async () => {
    await renderJournal({ journalDrafts: [createDraft(OLD_TIMES)] });
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it("stays dismissed after a restart", async () => {
    const services = await renderJournal();
    await pressButton("Dismiss");
    await restartApp(services);
    await openTab("Journal");
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it("disappears after the backup that it leads to", async () => {
    const services = await renderJournal();
    await pressButton("Back up now");
    await shareBackup(services);
    await pressButton("Back");
    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

if (Platform.OS === "ios") {
  it("announces a refused file with VoiceOver", async () => {
    await renderPreview("I am calm");
    const [message] = AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall;
    expect(message).toBe("This backup can't be read");
  });

  it("announces the result with VoiceOver", async () => {
    await renderPreview();
    await pressButton("Merge");
    const [message] = AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall;
    expect(message).toBe("Backup merged");
  });
}
