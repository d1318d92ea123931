import { realpathSync, statSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { homedir } from "node:os";
import path from "node:path";

import { z } from "zod";

import { AGENTS, type AccountConfig } from "../agents/accounts";

export interface ServerConfig {
  /** Absolute directories without symbolic links, as tmux reports them. */
  projects: string[];
  accounts: AccountConfig[];
}

const MAX_LABEL_LENGTH = 40;

/** Rejects with a message that names the file and each invalid field. */
export async function readServerConfig(configPath: string | undefined): Promise<ServerConfig> {
  if (configPath === undefined) return { projects: [], accounts: [] };
  let value: unknown;
  try {
    value = JSON.parse(await readFile(configPath, "utf8"));
  } catch (error) {
    throw new Error(`Cannot read ${configPath}: ${(error as Error).message}`);
  }
  const result = createConfigSchema(path.dirname(configPath)).safeParse(value);
  if (!result.success)
    throw new Error(`${configPath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function createConfigSchema(baseDirectory: string): z.ZodType<ServerConfig> {
  const pathSchema = z
    .string()
    .min(1)
    .transform((value) => path.resolve(baseDirectory, value.replace(/^~(?=\/|$)/, homedir)));

  const projectSchema = pathSchema
    .refine((value) => statSync(value, { throwIfNoEntry: false })?.isDirectory(), {
      error: ({ input }) => `${String(input)} is not a directory`,
    })
    .transform((value) => realpathSync(value));

  // A home directory is checked at each launch, where an unusable one selects the system account.
  const accountSchema = z.strictObject({
    label: z.string().trim().min(1).max(MAX_LABEL_LENGTH),
    agentType: z.enum(AGENTS.map((agent) => agent.type.id)),
    homeDirectory: pathSchema,
  });

  return z.strictObject({
    projects: z.array(projectSchema).default([]),
    accounts: z
      .array(accountSchema)
      .refine(hasUniqueLabels, { error: "two accounts of one agentType have the same label" })
      .default([]),
  });
}

function hasUniqueLabels(accounts: AccountConfig[]): boolean {
  const keys = accounts.map(({ agentType, label }) => `${agentType}:${label}`);
  return new Set(keys).size === keys.length;
}
