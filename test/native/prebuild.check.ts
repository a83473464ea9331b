/** Runs `expo prebuild` in a temporary copy of the project and checks what it generates. */
import assert from "node:assert/strict";
import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";

import { AndroidConfig, XML } from "expo/config-plugins";

import { expo as appConfig } from "@/app.json";
import { FONT_FAMILIES } from "@/constants/fonts";

import { EXTENSION_DIRECTORY, findCaptures, findFiles, readText, runCommand } from "./projectFiles";

const FONT_FILE_NAMES = Object.values(FONT_FAMILIES).map((family) => `${family}.ttf`);
const RESOURCE_FILE_NAMES = [...FONT_FILE_NAMES, "empty-snapshot.json", "sample-snapshot.json"];

const projectRoot = mkdtempSync(path.join(tmpdir(), "mornleaf-prebuild-"));
after(() => rmSync(projectRoot, { recursive: true }));

const projectFiles = runCommand("git", ["ls-files", "--cached", "--others", "--exclude-standard"]);
for (const file of projectFiles.split("\n").filter(existsSync)) {
  cpSync(file, path.join(projectRoot, file));
}
symlinkSync(path.resolve("node_modules"), path.join(projectRoot, "node_modules"));
runCommand("npx", ["expo", "prebuild", "--no-install"], projectRoot);

const xcodeProject = readText(projectRoot, "ios/Mornleaf.xcodeproj/project.pbxproj");

function readPlistStrings(file: string, key: string) {
  const [array] = readText(projectRoot, file).split(`<key>${key}</key>`)[1].split("</array>");
  return findCaptures(array, /<string>(.*)<\/string>/g);
}

function getBuildSettingValues(name: string) {
  const values = findCaptures(xcodeProject, new RegExp(`\\b${name} = "?([^";]+)"?;`, "g"));
  return [...new Set(values)].sort();
}

function readAndroidManifest() {
  const manifestPath = path.join(projectRoot, "android/app/src/main/AndroidManifest.xml");
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

async function readAndroidApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());
}

async function readAndroidActivity() {
  return AndroidConfig.Manifest.getMainActivityOrThrow(await readAndroidManifest());
}

test("iOS: the app embeds the widget extension", () => {
  assert.match(xcodeProject, /MornleafWidgets\.appex in Embed Foundation Extensions/);
});

test("iOS: the extension's bundle id extends the app's", () => {
  const { bundleIdentifier } = appConfig.ios;
  const expectedIds = [bundleIdentifier, `${bundleIdentifier}.widgets`];
  assert.deepEqual(getBuildSettingValues("PRODUCT_BUNDLE_IDENTIFIER"), expectedIds);
});

test("iOS: both targets are signed with the App Group", () => {
  const key = "com.apple.security.application-groups";
  const groupIdLists = getBuildSettingValues("CODE_SIGN_ENTITLEMENTS").map((file) =>
    readPlistStrings(path.join("ios", file), key),
  );
  const expectedIds = appConfig.ios.entitlements[key];
  assert.deepEqual(groupIdLists, [expectedIds, expectedIds]);
});

test("iOS: the extension registers every font", () => {
  const infoPath = path.join(EXTENSION_DIRECTORY, "Info.plist");
  assert.deepEqual(readPlistStrings(infoPath, "UIAppFonts"), FONT_FILE_NAMES);
});

test("iOS: the extension holds the fonts and the bundled snapshots", () => {
  const fileNames = readdirSync(path.join(projectRoot, EXTENSION_DIRECTORY, "generated"));
  assert.deepEqual(fileNames.sort(), RESOURCE_FILE_NAMES.sort());
});

test("iOS: the app registers the URL scheme of widget taps", () => {
  assert(readPlistStrings("ios/Mornleaf/Info.plist", "CFBundleURLSchemes").includes("mornleaf"));
});

// Without PhotoLibraryAdd, the share sheet omits "Save Image" or crashes on it.
test("iOS: picking and saving photos are the only permissions", () => {
  const info = readText(projectRoot, "ios/Mornleaf/Info.plist");
  const permissionNames = findCaptures(info, /<key>NS(\w+)UsageDescription</g);
  assert.deepEqual(permissionNames.sort(), ["PhotoLibrary", "PhotoLibraryAdd"]);
});

// Autolinking skips, with only a warning, a pod that needs a later iOS than the Podfile's.
test("iOS: each module's podspec has the Podfile's deployment target", () => {
  const properties = JSON.parse(readText(projectRoot, "ios/Podfile.properties.json"));
  const podTargets = findFiles("modules", ".podspec").flatMap((file) =>
    findCaptures(readText(file), /:ios => '(.*)'/g),
  );
  assert.deepEqual([...new Set(podTargets)], [properties["ios.deploymentTarget"]]);
});

test("iOS: a right-to-left system language does not mirror the layout", () => {
  const info = readText(projectRoot, "ios/Mornleaf/Info.plist");
  assert.match(info, /ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
});

test("iOS: the privacy manifest declares no tracking and no collected data", () => {
  const manifest = readText(projectRoot, "ios/Mornleaf/PrivacyInfo.xcprivacy");
  assert.match(manifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(manifest, /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
});

test("Android: the assets hold the fonts and the bundled snapshots", () => {
  const fileNames = readdirSync(path.join(projectRoot, "android/app/src/main/assets/widget"));
  assert.deepEqual(fileNames.sort(), RESOURCE_FILE_NAMES.sort());
});

test("Android: the AsyncStorage database may grow to 512 MB", () => {
  const properties = readText(projectRoot, "android/gradle.properties");
  assert.match(properties, /^AsyncStorage_db_size_in_MB=512$/m);
});

test("Android: the app registers the URL scheme of widget taps", async () => {
  const schemes = await AndroidConfig.Scheme.getSchemesFromManifest(await readAndroidManifest());
  assert(schemes.includes("mornleaf"));
});

test("Android: the activity starts with the splash theme", async () => {
  assert.equal((await readAndroidActivity()).$["android:theme"], "@style/Theme.App.SplashScreen");
});

test("Android: the keyboard mode is adjustResize, which the keyboard controller needs", async () => {
  assert.equal((await readAndroidActivity()).$["android:windowSoftInputMode"], "adjustResize");
});

test("Android: a right-to-left system language does not mirror the layout", () => {
  const strings = readText(projectRoot, "android/app/src/main/res/values/strings.xml");
  assert.match(strings, /name="ExpoLocalization_supportsRTL"[^>]*>false</);
});

test("Android: the app's manifest requests only INTERNET and VIBRATE", async () => {
  const { manifest } = await readAndroidManifest();
  const requestedNames = manifest["uses-permission"]
    .filter((permission) => permission.$["tools:node"] !== "remove")
    .map((permission) => permission.$["android:name"]);
  const expectedNames = ["android.permission.INTERNET", "android.permission.VIBRATE"];
  assert.deepEqual(requestedNames.sort(), expectedNames);
});

test("Android: allowBackup is false", async () => {
  assert.equal((await readAndroidApplication()).$["android:allowBackup"], "false");
});

for (const section of ["cloud-backup", "device-transfer"]) {
  test(`Android: ${section} excludes every storage domain`, async () => {
    const reference = (await readAndroidApplication()).$["android:dataExtractionRules"];
    const rulesPath = `android/app/src/main/res/${reference.slice(1)}.xml`;
    const rules = await XML.parseXMLAsync(readText(projectRoot, rulesPath));
    const domains = rules["data-extraction-rules"][section][0].exclude.map((rule) => rule.$.domain);
    assert.deepEqual(domains, ["root", "file", "database", "sharedpref", "external"]);
  });
}

for (const platform of ["apple", "android"]) {
  test(`${platform}: autolinking finds every module under modules/`, () => {
    const args = ["expo-modules-autolinking", "resolve", "--platform", platform, "--json"];
    const { modules } = JSON.parse(runCommand("npx", args));
    const linkedNames = modules.map((module) => module.packageName);
    const missingNames = readdirSync("modules").filter((name) => !linkedNames.includes(name));
    assert.deepEqual(missingNames, []);
  });
}
