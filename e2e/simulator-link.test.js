import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import {
  createSimulator,
  linkSimulator,
} from "@flankline/dev/fakes/simulator.js";

test("a walked position does not revert a control set at the same time", async (t) => {
  const { port1, port2 } = new MessageChannel();
  t.after(() => port1.close());
  const controls = createSimulator({ isOnline: false });
  const phone = createSimulator({ isOnline: false });
  linkSimulator(controls, port1);
  linkSimulator(phone, port2);

  controls.setState({ isOnline: true });
  phone.setState({ position: { lat: -33.6, lon: 150.3 } });
  await Promise.all([once(port1, "message"), once(port2, "message")]);

  for (const simulator of [controls, phone]) {
    const { isOnline, position } = simulator.getState();
    assert.deepEqual([isOnline, position], [true, { lat: -33.6, lon: 150.3 }]);
  }
});
