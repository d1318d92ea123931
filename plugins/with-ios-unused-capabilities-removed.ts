import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";

/**
 * Removes the push entitlement that expo-notifications adds and the background fetch mode that
 * expo-task-manager adds. Mods run in reverse order, so this plugin must be listed before theirs.
 */
export default function withIosUnusedCapabilitiesRemoved(config: ExpoConfig): ExpoConfig {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== "fetch",
    );
    return mod;
  });
}
