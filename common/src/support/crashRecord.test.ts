import fc from "fast-check";
import { crashRecordSchema, redactError } from "./crashRecord";

const HERMES_FRAME = "    at MessageRow (address at index.android.bundle:1:482113)";

function createError(message: string, frameLines = [HERMES_FRAME]): Error {
  const stack = [`TypeError: ${message}`, ...frameLines].join("\n");
  return Object.assign(new TypeError(message), { stack });
}

describe("redactError", () => {
  it("keeps the type and the code positions of a Hermes error", () => {
    const error = createError("cannot render 'see you at 6'", [
      HERMES_FRAME,
      "    at map (native)",
    ]);

    expect(redactError(error)).toEqual({ errorName: "TypeError", frames: ["MessageRow:1:482113"] });
  });

  it("drops the file path of an anonymous frame", () => {
    const error = createError("failed", ["    at /var/containers/ABC/main.jsbundle:12:34"]);

    expect(redactError(error).frames).toEqual(["anonymous:12:34"]);
  });

  it("gives the same result for any message, including one that imitates frames", () => {
    const lineArbitrary = fc.oneof(fc.string(), fc.constant("    at secret (library:10:30)"));

    fc.assert(
      fc.property(fc.array(lineArbitrary), (lines) => {
        expect(redactError(createError(lines.join("\n"))).frames).toEqual(["MessageRow:1:482113"]);
      }),
      { seed: 1 },
    );
  });

  it("keeps no frames when the message was replaced after the stack was captured", () => {
    const error = createError("first\n    at secret (library:10:30)");
    error.message = "replaced";

    expect(redactError(error).frames).toEqual([]);
  });

  it("replaces a name that is not an error type", () => {
    const error = Object.assign(createError("failed"), { name: "see you at 6" });

    expect(redactError(error).errorName).toBe("Error");
  });

  it("keeps nothing of a thrown string", () => {
    expect(redactError("see you at 6")).toEqual({ errorName: "UnknownError", frames: [] });
  });

  it("truncates a deep stack to what the schema accepts", () => {
    const { frames } = redactError(createError("overflow", Array<string>(500).fill(HERMES_FRAME)));

    expect(crashRecordSchema.shape.frames.parse(frames)).toHaveLength(12);
  });
});
