import assert from "node:assert/strict";
import { after, test } from "node:test";
import { runFaultSimulation } from "./sync/fault-simulation.js";
import { startServerCluster } from "./sync/server-cluster.js";

const cluster = await startServerCluster(2);
after(() => cluster.stopCluster());

for (const seed of [1, 2, 3]) {
  test(`five phones converge and lose no edit under the faults of seed ${seed}`, async () => {
    const eventNames = new Set();

    await runFaultSimulation({
      cluster,
      seed,
      countEvent: (eventName) => eventNames.add(eventName),
    });

    assert.ok(
      eventNames.has("lost responses") && eventNames.has("edits applied once"),
    );
  });
}
