// Usage: npm run backend [-- command ...]. With no command, the backend runs until Ctrl-C.
import { once } from "node:events";
import { TEST_PROFILE } from "../backend/profiles";
import { startBackend } from "../backend/startBackend";
import { runCommand, runScript } from "./runScript";

runScript(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  await startBackend(TEST_PROFILE);
  console.log(`Test backend ready on ports from ${TEST_PROFILE.basePort}.`);
  await (command ? runCommand(command, commandArguments) : once(process, "SIGINT"));
});
