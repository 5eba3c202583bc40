import assert from "node:assert/strict";
import { test } from "node:test";
import { createTask } from "./create-task.js";

test("a subtask reports progress within its range", async () => {
  const fractions = [];
  const task = createTask({
    onProgress: (fraction) => fractions.push(fraction),
  });

  await task.createSubtask(0.5, 1).createSubtask(0, 0.5).reportProgress(0.5);

  assert.deepEqual(fractions, [0.625]);
});

test("a long loop yields, so that a timer can cancel it", async (t) => {
  t.mock.timers.enable({ apis: ["Date"] });
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  const visitedValues = [];

  const loop = createTask({ signal: controller.signal }).forEach(
    [1, 2, 3, 4],
    (value) => {
      visitedValues.push(value);
      t.mock.timers.tick(10);
    },
  );

  await assert.rejects(loop, { code: "cancelled" });
  assert.deepEqual(visitedValues, [1, 2]);
});
