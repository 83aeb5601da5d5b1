import type { College } from "@quadmate/common/colleges/college";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

// `createMetroConfig` writes these assets.

async function readJsonAsset(assetModule: { default: number }): Promise<unknown> {
  const { name, localUri } = await Asset.fromModule(assetModule.default).downloadAsync();
  if (localUri === null) throw new Error(`asset ${name} has no localUri`);
  return JSON.parse(await new File(localUri).text());
}

export async function loadCollegeAsset(): Promise<College[]> {
  // `importColleges` has the compiler check the shape of the same data.
  return (await readJsonAsset(await import("../../assets/colleges.txt"))) as College[];
}

export async function loadHolidayAsset(): Promise<unknown> {
  return readJsonAsset(await import("../../assets/holidays.txt"));
}
