export const PROJECT_ID = "demo-quadmate";
export const DEV_BASE_PORT = 9100;

export type Ports = ReturnType<typeof getPorts>;

/** A backend occupies a contiguous port range, so that several can run on one machine. */
export function getPorts(basePort: number) {
  return {
    auth: basePort,
    firestore: basePort + 1,
    functions: basePort + 2,
    smtp: basePort + 3,
    firestoreWebSocket: basePort + 4,
    hub: basePort + 5,
    logging: basePort + 6,
    eventarc: basePort + 7,
    tasks: basePort + 8,
  };
}

export function getFunctionsUrl(host: string, ports: Ports): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
}
