import { readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import serverManifest from "../package.json";

const versionRangesSchema = z.record(z.string(), z.string()).optional();

const lockEntrySchema = z.looseObject({
  version: z.string().optional(),
  dependencies: versionRangesSchema,
  optionalDependencies: versionRangesSchema,
  peerDependencies: versionRangesSchema,
  peerDependenciesMeta: z
    .record(z.string(), z.object({ optional: z.boolean().optional() }))
    .optional(),
});
type LockEntry = z.infer<typeof lockEntrySchema>;

/** The `packages` of a lockfile, by location, such as `node_modules/a/node_modules/b`. */
type LockEntries = Record<string, LockEntry>;

const lockfileSchema = z.object({ packages: z.record(z.string(), lockEntrySchema) });

export function readWorkspaceLockEntries(): LockEntries {
  const text = readFileSync(path.join(__dirname, "../../package-lock.json"), "utf8");
  return lockfileSchema.parse(JSON.parse(text)).packages;
}

/** Follows Node's lookup, from `directory` up to the root. */
function resolvePackage(entries: LockEntries, name: string, directory: string) {
  const location = path.posix.join(directory, "node_modules", name);
  const entry = entries[location];
  if (entry) return { location, entry };
  if (directory === ".") throw new Error(`package ${name} is not in the lockfile`);
  return resolvePackage(entries, name, path.posix.dirname(directory));
}

function listDependencyNames(entry: LockEntry): string[] {
  const requiredPeerNames = Object.keys(entry.peerDependencies ?? {}).filter(
    (name) => !entry.peerDependenciesMeta?.[name]?.optional,
  );
  const names = Object.keys({ ...entry.dependencies, ...entry.optionalDependencies });
  return [...names, ...requiredPeerNames];
}

/** Selects the entries of `packageNames` and of their transitive dependencies. */
function selectEntries(entries: LockEntries, packageNames: string[]): LockEntries {
  const selectedEntries: LockEntries = {};

  function visitPackage(name: string, directory: string): void {
    const { location, entry } = resolvePackage(entries, name, directory);
    if (location in selectedEntries) return;
    selectedEntries[location] = entry;
    for (const dependencyName of listDependencyNames(entry)) visitPackage(dependencyName, location);
  }

  for (const name of packageNames) visitPackage(name, ".");
  return selectedEntries;
}

/**
 * Cloud Build does not receive the workspace's lockfile. This returns a manifest and a lockfile
 * with which it installs `packageNames` and their dependencies at the versions in `entries`.
 */
export function createDeploymentPackage(entries: LockEntries, packageNames: string[]) {
  const dependencies = Object.fromEntries(
    packageNames.map((name) => [name, resolvePackage(entries, name, ".").entry.version]),
  );
  const { name, version } = serverManifest;
  return {
    manifest: { name, version, private: true, main: "index.js", dependencies },
    lockfile: {
      name,
      version,
      lockfileVersion: 3,
      packages: { "": { name, version, dependencies }, ...selectEntries(entries, packageNames) },
    },
  };
}
