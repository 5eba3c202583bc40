import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { openDashboard, startDashboardServer } from "../harness/dashboard.js";

/** Changes the note of the spot fire as a crew's phone would. */
async function writeCrewNote(server, notes, replacedFields) {
  const { apiClient } = await server.signIn("editor@example.org");
  const { changes } = await apiClient.getChanges(server.exerciseMapId, 0);
  const item = changes.find(({ name }) => name?.startsWith("Spot fire"));

  await apiClient.pushEdits(server.exerciseMapId, [
    {
      id: randomUUID(),
      entity: "item",
      entityId: item.id,
      op: "update",
      payload: { notes },
      replacedFields,
      baseVersion: item.version,
      updatedAt: Date.now(),
    },
  ]);
}

for (const theme of ["light", "dark"]) {
  test(`dashboard conflicts: ${theme}`, async (t) => {
    const server = await startDashboardServer(t);
    const { page, press, waitForText, capture } = await openDashboard(t, {
      server,
      account: await server.signIn("owner@example.org"),
      theme,
      path: `/maps/${server.exerciseMapId}`,
    });

    await press(/^Spot fire/);
    await press("Edit");
    await page.getByLabel("Notes").fill("Gully 7 is on the way from staging.");
    await writeCrewNote(
      server,
      "Now 20 m across and running uphill. Do not use the east track.",
    );
    await press("Save changes");
    await waitForText("while you were editing");
    await capture("map-edit-conflict");

    await press("Keep both notes");
    await press("Save changes");
    await page.getByRole("dialog").waitFor({ state: "hidden" });
    await writeCrewNote(server, "Contained. Mopping up.", ["notes"]);
    await waitForText("A newer note replaced yours");
    await capture("map-replaced-note");

    const { apiClient } = await server.signIn("free@example.org");
    await apiClient.updateMe({ callsign: "Ridge 2" });
    await page.reload();
    await press(/^Crews/, "radio");
    await page.getByRole("slider").waitFor();
    await capture("map-same-callsign");
  });
}
