import { EXTERNAL_PACKAGE_NAMES } from "./bundleOptions";
import { createDeploymentPackage, readWorkspaceLockEntries } from "./deploymentPackage";

function listLockedLocations(entries): string[] {
  const { packages } = createDeploymentPackage(entries, ["a"]).lockfile;
  return Object.keys(packages).filter((location) => location !== "");
}

it("pins a package to its locked version", () => {
  const { manifest } = createDeploymentPackage({ "node_modules/a": { version: "1.2.3" } }, ["a"]);

  expect(manifest.dependencies).toEqual({ a: "1.2.3" });
});

it.each(["dependencies", "optionalDependencies", "peerDependencies"])("locks %s", (fieldName) => {
  const entries = { "node_modules/a": { [fieldName]: { b: "^1" } }, "node_modules/b": {} };

  expect(listLockedLocations(entries)).toEqual(["node_modules/a", "node_modules/b"]);
});

it("omits an optional peer dependency", () => {
  const entries = {
    "node_modules/a": {
      peerDependencies: { b: "^1" },
      peerDependenciesMeta: { b: { optional: true } },
    },
    "node_modules/b": {},
  };

  expect(listLockedLocations(entries)).toEqual(["node_modules/a"]);
});

it("locks the nested version of a dependency instead of the hoisted one", () => {
  const entries = {
    "node_modules/a": { dependencies: { b: "^2" } },
    "node_modules/a/node_modules/b": { version: "2.0.0" },
    "node_modules/b": { version: "1.0.0" },
  };

  expect(listLockedLocations(entries)).toEqual(["node_modules/a", "node_modules/a/node_modules/b"]);
});

it("resolves the bundle's external packages in the workspace's lockfile", () => {
  const { lockfile } = createDeploymentPackage(readWorkspaceLockEntries(), EXTERNAL_PACKAGE_NAMES);

  expect(Object.keys(lockfile.packages)).toContain("node_modules/@google-cloud/firestore");
});
