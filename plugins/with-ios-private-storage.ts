import type { ExpoConfig } from "expo/config";
import { CodeGenerator, withAppDelegate } from "expo/config-plugins";

const LAUNCH_CODE = `    // The default URL cache writes requests to disk, including their Authorization header.
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)

    // MMKV keeps profiles and cached transcripts in this directory.
    do {
      var storageDirectory = URL.documentsDirectory.appending(path: "mmkv", directoryHint: .isDirectory)
      try FileManager.default.createDirectory(at: storageDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try storageDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude the mmkv directory from backups: %@", error.localizedDescription)
    }`;

/** Disables the URL cache and excludes storage from backups, before React Native starts. */
export default function withIosPrivateStorage(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: LAUNCH_CODE,
      tag: "private-storage",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });
}
