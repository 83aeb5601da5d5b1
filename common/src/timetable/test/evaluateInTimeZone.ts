import { execFileSync } from "node:child_process";
import path from "node:path";

/**
 * Runs `functionBody` in a child process, because a Jest worker cannot change its time zone, and
 * returns its result through JSON. `require` resolves paths from `common/src`.
 */
export function evaluateInTimeZone(timeZone: string, functionBody: string): unknown {
  const script = `JSON.stringify((() => { ${functionBody} })())`;
  const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--print", script], {
    cwd: path.join(__dirname, "../.."),
    env: { ...process.env, TZ: timeZone },
    encoding: "utf8",
  });
  return JSON.parse(output);
}
