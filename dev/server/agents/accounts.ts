import which from "which";

import type { Agent } from "./agent";
import { CODEX } from "./codex/codex";

/** Every supported agent. */
export const AGENTS = [CODEX];

export interface AccountConfig {
  label: string;
  agentType: string;
  homeDirectory: string;
}

export interface ManagedAccount {
  id: string;
  label: string;
  agent: Agent;
  /** Undefined for the system account, which is the one that the agent uses by default. */
  homeDirectory?: string;
}

/** An installed agent that has no configured account gets the system account. */
export async function createAccounts(configs: AccountConfig[]): Promise<ManagedAccount[]> {
  const accounts: ManagedAccount[] = [];
  for (const agent of AGENTS) {
    const isInstalled = (await which(agent.program, { nothrow: true })) !== null;
    const agentConfigs = configs.filter((config) => config.agentType === agent.type.id);
    if (!isInstalled && agentConfigs.length > 0) {
      throw new Error(
        `${agent.program} was not found on PATH, but --config has an account for it.`,
      );
    }
    const fields = isInstalled && agentConfigs.length === 0 ? [{ label: "System" }] : agentConfigs;
    for (const account of fields) {
      accounts.push({ ...account, id: `${agent.type.id}:${account.label}`, agent });
    }
  }
  return accounts;
}
