import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import { getFirestore, type Firestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { createApiCaller, type CallApi } from "./createApiCaller";

export interface BackendConfig {
  firebaseOptions: FirebaseOptions;
  /** The base URL of the HTTP functions, with no trailing slash. */
  functionsUrl: string;
  persistence: Persistence;
  appName?: string;
}

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functionsUrl: string;
  callApi: CallApi;
}

export function createBackend(config: BackendConfig): Backend {
  const app = initializeApp(config.firebaseOptions, config.appName);
  return {
    auth: initializeAuth(app, { persistence: config.persistence }),
    firestore: getFirestore(app),
    functionsUrl: config.functionsUrl,
    callApi: createApiCaller(getFunctions(app), config.functionsUrl),
  };
}
