import { setGlobalOptions } from "firebase-functions/options";
import { SECRET_NAMES } from "./environment";

setGlobalOptions({ secrets: [...SECRET_NAMES], memory: "512MiB", maxInstances: 100 });
