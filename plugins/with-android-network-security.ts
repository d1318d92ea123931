import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

/** This format has no address ranges, so `parseBaseUrl` is what limits cleartext to private hosts. */
const NETWORK_SECURITY_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Allows cleartext HTTP in release builds and trusts the CAs that the user has installed. */
export default function withAndroidNetworkSecurity(config: ExpoConfig): ExpoConfig {
  const configWithResource = withDangerousMod(config, [
    "android",
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, "network_security_config.xml"), NETWORK_SECURITY_CONFIG);
      return mod;
    },
  ]);
  return withAndroidManifest(configWithResource, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:networkSecurityConfig"] = "@xml/network_security_config";
    return mod;
  });
}
