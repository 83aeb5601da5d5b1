import type { College } from "@quadmate/common/colleges/college";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** Reads the copy of `common/data/colleges.json` that `createMetroConfig` bundles. */
export async function loadCollegeAsset(): Promise<College[]> {
  const { default: assetId } = await import("../../assets/colleges.txt");
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error("asset colleges.txt has no localUri");
  // The server imports the same file as `College[]`, so the compiler checks its shape there.
  return JSON.parse(await new File(localUri).text()) as College[];
}
