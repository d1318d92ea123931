import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { parseBaseUrl } from "@/lib/client/base-url";

import lockfile from "../package-lock.json";
import withAndroidNetworkSecurity from "../plugins/with-android-network-security";
import withAndroidSocketRedirectsDisabled from "../plugins/with-android-socket-redirects-disabled";
import withIosPrivateStorage from "../plugins/with-ios-private-storage";

let config;
let infoPlist;
let entitlements;
let manifest;

beforeAll(() => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  config = JSON.parse(output);
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

function readTemplateFile(filePath) {
  const archivePath = require.resolve("expo/template.tgz");
  return execFileSync("tar", ["-xzOf", archivePath, `package/${filePath}`], { encoding: "utf8" });
}

describe("iOS", () => {
  async function modifyAppDelegate(contents) {
    const { appDelegate } = withIosPrivateStorage({}).mods.ios;
    return (await appDelegate({ modResults: { contents }, modRequest: {} })).modResults.contents;
  }

  const readTemplateAppDelegate = () => readTemplateFile("ios/HelloWorld/AppDelegate.swift");

  test("links the local module that lists on-device speech locales", () => {
    const argv = ["expo-modules-autolinking", "resolve", "--platform", "apple", "--json"];

    const { modules } = JSON.parse(execFileSync("npx", argv, { encoding: "utf8" }));

    expect(modules.flatMap(({ swiftModuleNames }) => swiftModuleNames)).toContain("SpeechLocales");
  });

  test("allows cleartext to the mesh range and to mesh names", () => {
    expect(infoPlist.NSAppTransportSecurity.NSExceptionDomains).toMatchObject({
      "100.64.0.0/10": { NSExceptionAllowsInsecureHTTPLoads: true },
      "ts.net": { NSExceptionAllowsInsecureHTTPLoads: true, NSIncludesSubdomains: true },
    });
  });

  test("allows cleartext only to hosts that the address validator accepts", () => {
    const { NSExceptionDomains, ...otherKeys } = infoPlist.NSAppTransportSecurity;
    const hosts = Object.keys(NSExceptionDomains).map((exception) => {
      if (!exception.includes("/")) return `box.${exception}`;
      const [address] = exception.split("/");
      return address.includes(":") ? `[${address}]` : address;
    });

    expect(otherKeys).toEqual({ NSAllowsLocalNetworking: true });
    expect(hosts.filter((host) => "error" in parseBaseUrl(`http://${host}`))).toEqual([]);
  });

  test("explains local network, microphone and speech access, and declares no other", () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith("Description"));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Panehop /),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Panehop /),
      NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Panehop /),
    });
  });

  test("has no push entitlement or any other", () => {
    expect(entitlements).toEqual({});
  });

  test("has only the background mode of the periodic task", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["processing"]);
  });

  test.each([
    ["disables the URL cache", "URLCache(memoryCapacity: 0, diskCapacity: 0)"],
    ["excludes storage from backups", "isExcludedFromBackup = true"],
  ])("%s before React Native starts", async (_description, statement) => {
    const source = await modifyAppDelegate(readTemplateAppDelegate());

    const launchCode = source
      .split("didFinishLaunchingWithOptions")[1]
      .split("startReactNative")[0];
    expect(launchCode).toContain(statement);
  });

  test("changes the app delegate only once", async () => {
    const source = await modifyAppDelegate(readTemplateAppDelegate());

    expect(await modifyAppDelegate(source)).toBe(source);
  });
});

describe("Android", () => {
  function getPermissions({ isBlocked }) {
    return manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  }

  test("declares only the permissions that it uses", () => {
    expect(getPermissions({ isBlocked: false })).toEqual([
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_SPECIAL_USE",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECORD_AUDIO",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  test("blocks the storage and push permissions that libraries add", () => {
    expect(getPermissions({ isBlocked: true })).toEqual(
      expect.arrayContaining([
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
        "com.google.android.c2dm.permission.RECEIVE",
      ]),
    );
  });

  test("disables WebSocket redirects before React Native starts", async () => {
    const contents = readTemplateFile(
      "android/app/src/main/java/com/helloworld/MainApplication.kt",
    );
    const { mainApplication } = withAndroidSocketRedirectsDisabled({}).mods.android;

    const { modResults } = await mainApplication({ modResults: { contents }, modRequest: {} });

    const launchCode = modResults.contents.split("onCreate()").at(-1).split("loadReactNative")[0];
    expect(launchCode).toContain("followRedirects(false)");
  });

  test("disables backups", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("declares the keep-alive service, with its subtype, and no audio service", () => {
    expect(manifest.application[0].service).toMatchObject([
      {
        $: { "android:exported": "false", "android:foregroundServiceType": "specialUse" },
        property: [{ $: { "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE" } }],
      },
    ]);
  });

  test.each([
    ["android.webkit.WebView.MetricsOptOut", "true"],
    ["android.webkit.WebView.EnableSafeBrowsing", "false"],
    ["firebase_messaging_auto_init_enabled", "false"],
  ])("sets %s to %s", (name, value) => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": name, "android:value": value },
    });
  });

  test("refers to a network security config that allows cleartext and user CAs", async () => {
    const platformProjectRoot = mkdtempSync(path.join(tmpdir(), "panehop-android-"));
    const resource = manifest.application[0].$["android:networkSecurityConfig"].slice(1);

    await withAndroidNetworkSecurity({}).mods.android.dangerous({
      modRequest: { platformProjectRoot },
    });
    const xml = readFileSync(`${platformProjectRoot}/app/src/main/res/${resource}.xml`, "utf8");
    rmSync(platformProjectRoot, { recursive: true });

    expect(xml).toContain('cleartextTrafficPermitted="true"');
    expect(xml).toContain('<certificates src="user" />');
  });
});

test("generates no sitemap route", () => {
  expect(config.extra.router.sitemap).toBe(false);
});

test("depends on no update, analytics or crash reporting package", () => {
  const deniedPackage =
    /node_modules\/(expo-(updates|insights|camera)$|@?(react-native-)?firebase|@(sentry|segment|amplitude|bugsnag|hot-updater)\/|posthog)/;

  expect(Object.keys(lockfile.packages).filter((name) => deniedPackage.test(name))).toEqual([]);
});
