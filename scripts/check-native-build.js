// Checks what a phone build would contain, as far as that is possible without a native compiler.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { runExpo } from "@flankline/dev/expo-cli.js";

const BUNDLES_DIRECTORY = path.join(
  import.meta.dirname,
  "../apps/mobile/dist/_expo/static/js",
);
// Expo applies the plugin of dev/phone's launcher here too. Its Xcode phase deletes this permission from a release.
const DEBUG_ONLY_REASON_PREFIX = "Expo Dev Launcher";
const env = {
  API_URL: "https://flankline.example.org",
  GOOGLE_MAPS_IOS_KEY: "ios-key",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
};

await runExpo(
  "apps/mobile",
  ["export", "--platform", "ios", "--platform", "android", "--source-maps"],
  { env },
);
const config = JSON.parse(
  await runExpo("apps/mobile", ["config", "--type", "introspect", "--json"], {
    env,
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const androidPermissions = manifest["uses-permission"]
  .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
  .map(({ $: attributes }) =>
    attributes["android:name"].replace("android.permission.", ""),
  );

function findBundlePath(platform) {
  const directory = path.join(BUNDLES_DIRECTORY, platform);
  return path.join(
    directory,
    readdirSync(directory).find((fileName) => fileName.endsWith(".hbc")),
  );
}

for (const platform of ["ios", "android"]) {
  const bundlePath = findBundlePath(platform);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));

  test(`the ${platform} Hermes bundle contains the device services`, (t) => {
    t.diagnostic(`${(statSync(bundlePath).size / 1e6).toFixed(1)} MB`);
    assert.ok(sources.includes("/apps/mobile/src/device/index.js"));
  });

  test(`the ${platform} Hermes bundle contains no development code`, () => {
    const developmentSources = sources.filter((source) =>
      /^\/dev\/|\/(maplibre-gl|react-native-web|sql\.js)\//.test(source),
    );
    assert.deepEqual(developmentSources, []);
  });
}

test("Android declares the permissions for the camera and background location", () => {
  const expected = [
    "ACCESS_FINE_LOCATION",
    "ACCESS_BACKGROUND_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "CAMERA",
  ];
  assert.deepEqual(
    expected.filter((permission) => !androidPermissions.includes(permission)),
    [],
  );
});

test("Android declares no permission that the app does not use", () => {
  const unused = [
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "ACTIVITY_RECOGNITION",
  ];
  assert.deepEqual(
    unused.filter((permission) => androidPermissions.includes(permission)),
    [],
  );
});

test("iOS declares background location", () => {
  assert.ok(infoPlist.UIBackgroundModes.includes("location"));
});

test("every iOS permission of a release has Flankline's own reason", () => {
  const defaultReasons = Object.entries(infoPlist).filter(
    ([key, reason]) =>
      key.endsWith("UsageDescription") &&
      !reason.startsWith("Flankline ") &&
      !reason.startsWith(DEBUG_ONLY_REASON_PREFIX),
  );
  assert.deepEqual(defaultReasons, []);
});

test("iOS receives the Google Maps key from the environment", () => {
  assert.equal(infoPlist.GMSApiKey, "ios-key");
});
