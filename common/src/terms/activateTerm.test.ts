import { buildTerm } from "../../../dev/fixtures/buildRecords";
import { activateTerm } from "./activateTerm";

const CURRENT_TERM = buildTerm({ id: "current" });
const ARCHIVED_TERM = buildTerm({ id: "archived", archived: true });

describe("activateTerm", () => {
  it.each([buildTerm({ id: "new" }), ARCHIVED_TERM])(
    "replaces the current term with the $id one",
    (term) => {
      expect(activateTerm([ARCHIVED_TERM, CURRENT_TERM], term).terms?.save).toMatchObject([
        { id: "current", archived: true },
        { id: term.id, archived: false },
      ]);
    },
  );
});
