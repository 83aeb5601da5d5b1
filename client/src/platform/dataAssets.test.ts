import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { loadCollegeAsset } from "./dataAssets";

jest.mock("../../assets/colleges.txt", () => 1, { virtual: true });
jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

it("parses the asset's local file", async () => {
  const colleges = [{ id: "1", name: "Universität Wien", country: "AT", aliases: [] }];
  const localUri = "file:///cache/colleges.txt";
  const files = { [localUri]: JSON.stringify(colleges) };
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  File.mockImplementation((uri) => ({ text: async () => files[uri] }));

  expect(await loadCollegeAsset()).toEqual(colleges);
});
