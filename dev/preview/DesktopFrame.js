import { useState } from "react";
import { deleteBrowserFiles } from "../fakes/browser-file-system.js";
import { DEFAULT_SIMULATOR_STATE } from "../fakes/simulator.js";
import "./desktop-frame.css";
import { createSavedSimulator } from "./saved-simulator.js";
import { SimulatorControls } from "./SimulatorControls.js";

// SQLite's worker releases its files shortly after its frame is removed.
const FILE_RELEASE_DELAY_MS = 2500;

async function deleteAppData() {
  await new Promise((resolve) => setTimeout(resolve, FILE_RELEASE_DELAY_MS));
  const rootDirectory = await navigator.storage.getDirectory();
  for await (const entryName of rootDirectory.keys()) {
    await rootDirectory.removeEntry(entryName, { recursive: true });
  }
  await deleteBrowserFiles();
  localStorage.clear();
}

/** The preview on a desktop: the app at a phone's size, beside controls for the simulated device. */
export function DesktopFrame() {
  const [simulator] = useState(createSavedSimulator);
  const [isRunning, setIsRunning] = useState(true);

  async function reinstallApp() {
    setIsRunning(false);
    await deleteAppData();
    simulator.setState(DEFAULT_SIMULATOR_STATE);
    window.location.assign("/");
  }

  return (
    <main className="desktop">
      <div className="phone">
        {isRunning && <iframe title="Flankline" src={window.location.href} />}
      </div>
      <aside className="controls">
        <h1>Flankline preview</h1>
        <p>
          The Kestrel Ridge exercise area is fictional. A right click on the map
          is a long press.
        </p>
        <SimulatorControls simulator={simulator} />
        <div className="buttons">
          <button onClick={() => window.location.reload()}>Restart app</button>
          <button onClick={reinstallApp} disabled={!isRunning}>
            Fresh install
          </button>
        </div>
      </aside>
    </main>
  );
}
