import path from "node:path";
import { DEV_BASE_PORT, getPorts, type Ports } from "./ports";

export const ROOT_DIRECTORY = path.join(__dirname, "../..");
export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/.state");
export const PREVIEW_DIRECTORY = path.join(STATE_DIRECTORY, "preview");

export interface BackendProfile {
  /** The interface that the Auth, Firestore and Functions emulators listen on. */
  listenHost: string;
  basePort: number;
  ports: Ports;
  /** Holds the generated configuration, the functions bundle, logs and received mail. */
  runDirectory: string;
  /** Where data is kept between runs. Null discards it. */
  dataDirectory: string | null;
}

export const DEV_PROFILE: BackendProfile = {
  listenHost: "0.0.0.0",
  basePort: DEV_BASE_PORT,
  ports: getPorts(DEV_BASE_PORT),
  runDirectory: path.join(STATE_DIRECTORY, "dev"),
  dataDirectory: path.join(STATE_DIRECTORY, "data"),
};

const testBasePort = Number(process.env.TEST_BASE_PORT ?? 9200);

export const TEST_PROFILE: BackendProfile = {
  listenHost: "127.0.0.1",
  basePort: testBasePort,
  ports: getPorts(testBasePort),
  runDirectory: path.join(STATE_DIRECTORY, `test-${testBasePort}`),
  dataDirectory: null,
};
