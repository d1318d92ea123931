import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { stringify } from "smol-toml";

export const API_KEY_VARIABLE = "STUB_API_KEY";

/** The features with which Codex contacts anything other than its model provider. */
const NETWORK_FEATURES = [
  "api_key_model_discovery",
  "apps",
  "daemon_auto_start",
  "daemon_updates",
  "enable_request_compression",
  "in_app_updates",
  "model_catalog_lookup",
  "pets",
  "plugin_sharing",
  "plugins",
  "remote_plugin",
  "skill_mcp_dependency_install",
  "statsig_gates",
  "tool_suggest",
];

/** Creates a Codex home directory whose only network peer is the stub at `stubUrl`. */
export async function createCodexHome(
  directory: string,
  stubUrl: string,
  trustedDirectory: string,
) {
  const config = {
    model: "stub-model",
    model_provider: "stub",
    model_providers: {
      stub: {
        name: "Stub",
        base_url: `${stubUrl}/v1`,
        wire_api: "responses",
        env_key: API_KEY_VARIABLE,
      },
    },
    approval_policy: "on-request",
    sandbox_mode: "read-only",
    projects: { [trustedDirectory]: { trust_level: "trusted" } },
    check_for_update_on_startup: false,
    web_search: "disabled",
    analytics: { enabled: false },
    feedback: { enabled: false },
    otel: { exporter: "none", trace_exporter: "none", metrics_exporter: "none" },
    tui: { show_tooltips: false, screen_reader_detection_done: true },
    features: Object.fromEntries(NETWORK_FEATURES.map((name) => [name, false])),
  };
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, "config.toml"), stringify(config));
}
