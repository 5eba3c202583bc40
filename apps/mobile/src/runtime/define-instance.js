/**
 * Returns a getter that creates one instance per `services` object, on first use. Screens and the
 * background task therefore share an instance, while two phones in one test process do not.
 *
 * @template T
 * @param {(services: object) => T} createInstance
 * @returns {(services: object) => T}
 */
export function defineInstance(createInstance) {
  const instances = new WeakMap();

  return (services) => {
    if (!instances.has(services))
      instances.set(services, createInstance(services));
    return instances.get(services);
  };
}
