/** Checks the values that more than one language or resource file declares. */
import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";

import { expo as appConfig } from "@/app.json";
import { WIDGET_SLOT_IDS, WIDGET_SLOTS } from "@/domain/widgets/widgetSlots";

import {
  EXTENSION_DIRECTORY,
  findCaptures,
  findFiles,
  KOTLIN_MODULE_DIRECTORY,
  readText,
  SWIFT_MODULE_DIRECTORY,
} from "./projectFiles";

const ANDROID_DIRECTORY = "modules/widget-bridge/android/src/main";
const FAMILIES_BY_KIND = {
  "home-small": "systemSmall",
  "home-medium": "systemMedium",
  "lock-inline": "accessoryInline",
  "lock-rect": "accessoryRectangular",
  "lock-small": "accessoryCircular",
};

const writerSource = readText(SWIFT_MODULE_DIRECTORY, "WidgetBridgeModule.swift");
const readerSource = readText(EXTENSION_DIRECTORY, "SnapshotStore.swift");
const bundleSource = readText(EXTENSION_DIRECTORY, "MornleafWidgetBundle.swift");
const providerSource = readText(KOTLIN_MODULE_DIRECTORY, "SlotWidgetProvider.kt");

test("the iOS module and extension use the App Group of app.json", () => {
  const expectedIds = appConfig.ios.entitlements["com.apple.security.application-groups"];
  assert.deepEqual(findCaptures(writerSource, /appGroupId = "(.+)"/g), expectedIds);
  assert.deepEqual(findCaptures(readerSource, /appGroupId = "(.+)"/g), expectedIds);
});

test("the iOS extension reads the file that the module writes", () => {
  const pattern = /snapshotFileName = "(.+)"/;
  assert.equal(readerSource.match(pattern)[1], writerSource.match(pattern)[1]);
});

test("iOS has one widget for each slot id, in the family of its kind", () => {
  const snapshotSource = readText(EXTENSION_DIRECTORY, "Core/WidgetSnapshot.swift");
  const slotIdsByCase = Object.fromEntries(
    Array.from(snapshotSource.matchAll(/case (\w+) = "(.+)"/g), (match) => match.slice(1)),
  );
  const widgets = Array.from(
    bundleSource.matchAll(/slotId: \.(\w+),\s+family: \.(\w+)/g),
    ([, caseName, family]) => [slotIdsByCase[caseName], family],
  );
  const expectedWidgets = WIDGET_SLOT_IDS.map((id) => [
    id,
    FAMILIES_BY_KIND[WIDGET_SLOTS[id].kind],
  ]);
  assert.deepEqual(widgets, expectedWidgets);
});

test("the iOS widget bundle lists every widget", () => {
  const expectedNames = findCaptures(bundleSource, /struct (\w+): Widget \{/g);
  assert.deepEqual(findCaptures(bundleSource, /^ +(\w+Widget)\(\)$/gm), expectedNames);
});

test("Android has one provider for each Home Screen slot id", () => {
  const expectedIds = WIDGET_SLOT_IDS.filter((id) => id.startsWith("home-"));
  assert.deepEqual(findCaptures(providerSource, /"(.+)" to \w+::class/g), expectedIds);
});

test("the Android manifest registers every provider", () => {
  const manifest = readText(ANDROID_DIRECTORY, "AndroidManifest.xml");
  const expectedNames = findCaptures(providerSource, /class (\w+) : SlotWidgetProvider/g);
  assert.deepEqual(findCaptures(manifest, /"app\.mornleaf\.widgetbridge\.(\w+)"/g), expectedNames);
});

test("every Android resource reference has a definition", () => {
  const resourceFiles = findFiles(path.join(ANDROID_DIRECTORY, "res"), "");
  const source = [...findFiles(ANDROID_DIRECTORY, ".xml"), ...findFiles(ANDROID_DIRECTORY, ".kt")]
    .map((file) => readText(file))
    .join("\n");
  const definedNames = [
    ...resourceFiles.map((file) => path.parse(file).name),
    ...findCaptures(source, /(?:@\+id\/|<(?:string|dimen|style) name=")(\w+)/g),
  ];
  const referencedNames = findCaptures(source, /(?:"@\w+\/|(?<!android\.)\bR\.\w+\.)(\w+)/g);
  assert.deepEqual(
    referencedNames.filter((name) => !definedNames.includes(name)),
    [],
  );
});
