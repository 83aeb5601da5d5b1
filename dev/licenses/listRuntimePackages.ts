import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

const manifestSchema = z.object({
  name: z.string(),
  license: z.string().optional(),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

export type InstalledPackage = z.infer<typeof manifestSchema> & { directory: string };

/** Our own packages, and the build tools that libraries list as dependencies. None is in the app. */
const EXCLUDED_NAME_PATTERNS = [
  /^@(quadmate|types|grpc)\//,
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|devtools|env|fingerprint|image-utils|json-file|local-build|log-box|metro|plist|prebuild)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-|metro-(?!runtime$))/,
  /^(comment-json|expo-modules-autolinking|find-up|hermes-compiler|lightningcss|plist|prepin|react-devtools-core|tinyglobby|xml2js|yargs)$/,
  // The `firebase` package depends on every product. The app imports only these and their helpers.
  /^@firebase\/(?!(app|auth|firestore|functions|component|logger|util|webchannel-wrapper)$)/,
];

export function readPackage(directory: string): InstalledPackage {
  const text = readFileSync(path.join(directory, "package.json"), "utf8");
  return { ...manifestSchema.parse(JSON.parse(text)), directory };
}

/** Follows Node's lookup. `require.resolve` refuses a manifest that `exports` does not list. */
function resolvePackageDirectory(name: string, startDirectory: string): string {
  const directory = path.join(startDirectory, "node_modules", name);
  if (existsSync(directory)) return directory;
  const parentDirectory = path.dirname(startDirectory);
  if (parentDirectory === startDirectory) throw new Error(`package ${name} is not installed`);
  return resolvePackageDirectory(name, parentDirectory);
}

/** Lists the direct and transitive dependencies of the workspaces, once for each name. */
export function listRuntimePackages(workspaceDirectories: string[]): InstalledPackage[] {
  const packagesByName = new Map<string, InstalledPackage>();
  const visitedDirectories = new Set<string>();

  function visitDependencies(parent: InstalledPackage): void {
    for (const name of Object.keys(parent.dependencies)) {
      if (EXCLUDED_NAME_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const directory = resolvePackageDirectory(name, parent.directory);
      if (visitedDirectories.has(directory)) continue;
      visitedDirectories.add(directory);
      const dependency = readPackage(directory);
      packagesByName.set(name, dependency);
      visitDependencies(dependency);
    }
  }

  for (const directory of workspaceDirectories) visitDependencies(readPackage(directory));
  return [...packagesByName.values()];
}
