import { createTestServices } from "../../test/services.js";
import { definePersistedStore } from "./persisted-store.js";

const getStore = definePersistedStore("example", { zoom: 3 });

test("a persisted store has its state after a restart", async () => {
  const services = await createTestServices();
  getStore(services).setState({ zoom: 14 });

  const restartedServices = await createTestServices({
    database: services.database,
  });

  expect(getStore(restartedServices).getState()).toEqual({ zoom: 14 });
});

test("two phones in one process do not share a store", async () => {
  getStore(await createTestServices()).setState({ zoom: 14 });

  expect(getStore(await createTestServices()).getState()).toEqual({ zoom: 3 });
});
