import { MINUTE_MS } from "@quadmate/common/dates/durations";
import type { LiveQuery } from "../queries/liveQuery";

const RENEWAL_INTERVAL_MS = 5 * MINUTE_MS;

/** Renews a query that has a time bound before the rules' grace period for that bound ends. */
export function createRollingQuery<Data>(
  createQuery: (now: number) => LiveQuery<Data>,
): LiveQuery<Data> {
  return {
    ...createQuery(Date.now()),
    subscribe(onData, onError) {
      let unsubscribe = createQuery(Date.now()).subscribe(onData, onError);
      const timer = setInterval(() => {
        unsubscribe();
        unsubscribe = createQuery(Date.now()).subscribe(onData, onError);
      }, RENEWAL_INTERVAL_MS);

      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
