import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { homedir } from "node:os";
import path from "node:path";

/**
 * Returns the nearest directory at or above `directory` that is configured or is the root of a Git
 * repository, or `directory` itself if there is none.
 */
export function findProjectDirectory(directory: string, configuredDirectories: string[]): string {
  for (
    let current = directory;
    current !== path.dirname(current);
    current = path.dirname(current)
  ) {
    if (configuredDirectories.includes(current)) return current;
    // A dotfiles repository in the home directory would otherwise absorb every other directory.
    if (current === homedir()) break;
    if (existsSync(path.join(current, ".git"))) return current;
  }
  return directory;
}

export function getPathId(absolutePath: string): string {
  return createHash("sha256").update(absolutePath).digest("hex").slice(0, 16);
}

/** Returns the directory's name, with its parent's name if another project has the same one. */
export function getProjectName(projectDirectory: string, allDirectories: string[]): string {
  if (projectDirectory === homedir()) return "Home";
  const name = path.basename(projectDirectory) || projectDirectory;
  const isAmbiguous = allDirectories.some(
    (other) => other !== projectDirectory && path.basename(other) === name,
  );
  return isAmbiguous ? path.join(path.basename(path.dirname(projectDirectory)), name) : name;
}
