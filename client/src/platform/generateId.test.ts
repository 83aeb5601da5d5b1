import { generateId } from "./generateId";

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0x11) }));

it("builds a version 4 UUID from the bytes of expo-crypto", () => {
  expect(generateId()).toBe("11111111-1111-4111-9111-111111111111");
});
