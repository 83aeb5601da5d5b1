import { diffRecords } from "./diffRecords";

it("saves nothing for a record whose fields are only in another order", () => {
  expect(diffRecords([{ id: "a", name: "Optics" }], [{ name: "Optics", id: "a" }]).save).toEqual(
    [],
  );
});

it("saves a record whose nested field changed", () => {
  const editedRecord = { id: "a", source: { groupName: "Trip" } };

  const { save } = diffRecords([{ id: "a", source: { groupName: "Flat" } }], [editedRecord]);

  expect(save).toEqual([editedRecord]);
});

it("removes a stored record that is no longer listed", () => {
  expect(diffRecords([{ id: "a" }, { id: "b" }], [{ id: "b" }]).removeIds).toEqual(["a"]);
});
