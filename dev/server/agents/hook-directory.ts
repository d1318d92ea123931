import { readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";

import { parseJson } from "./json-parser";

export const HOOK_DIRECTORY_VARIABLE = "PANEHOP_HOOK_DIRECTORY";

/**
 * Saves a hook's payload as one file in a directory that only the user can write. That is the
 * authentication, and it needs no running dev server. It always exits with 0, so it cannot block
 * the agent. The rename keeps a reader from seeing half a payload.
 */
export const HOOK_COMMAND =
  `sh -c 'file=$(mktemp "$${HOOK_DIRECTORY_VARIABLE}/XXXXXXXXXX") ` +
  `&& cat > "$file" && mv "$file" "$file.json"; exit 0'`;

export interface HookFile {
  id: string;
  time: Date;
  payload: unknown;
}

/** Returns a function that reads the payloads that arrived since its last call, oldest first. */
export function createHookReader(directory: string): () => Promise<HookFile[]> {
  const readNames = new Set<string>();

  return async () => {
    const files: HookFile[] = [];
    for (const name of await readdir(directory)) {
      if (!name.endsWith(".json") || readNames.has(name)) continue;
      const filePath = path.join(directory, name);
      const [{ mtime }, content] = await Promise.all([stat(filePath), readFile(filePath, "utf8")]);
      readNames.add(name);
      files.push({ id: path.basename(name, ".json"), time: mtime, payload: parseJson(content) });
    }
    return files.sort((left, right) => left.time.getTime() - right.time.getTime());
  };
}
