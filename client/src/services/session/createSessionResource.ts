import type { Session } from "./Session";

/** Returns a getter for a value, such as a cache, that is created once per session. */
export function createSessionResource<Resource>(
  createResource: (session: Session) => Resource,
): (session: Session) => Resource {
  const resources = new WeakMap<Session, Resource>();
  return (session) => {
    const resource = resources.get(session) ?? createResource(session);
    resources.set(session, resource);
    return resource;
  };
}
