import { computeDestination } from "@flankline/core/measurement";
import { subscribeToField } from "./simulator.js";

const FIX_INTERVAL_MS = 1000;
const WALKING_SPEED_M_PER_S = 1.4;
const ALTITUDE_M = 940;

/** Calls `onFix` every second, and when the simulated position is set. Returns a stop function. */
function emitFixes({ simulator, clock }, onFix) {
  function emitFix() {
    const { hasFix, position, accuracyM, isWalking, headingDeg } =
      simulator.getState();
    if (!hasFix) return;

    const motion = isWalking
      ? { headingDeg, speed: WALKING_SPEED_M_PER_S }
      : { headingDeg: null, speed: 0 };
    onFix({
      alt: ALTITUDE_M,
      ...position,
      ...motion,
      acc: accuracyM,
      t: clock.now(),
    });
  }

  const timer = setInterval(emitFix, FIX_INTERVAL_MS);
  const unsubscribe = subscribeToField(simulator, "position", emitFix);
  emitFix();

  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Moves the simulated position along its heading while `isWalking`. */
export function startWalkingSimulation(simulator) {
  setInterval(() => {
    const { isWalking, position, headingDeg } = simulator.getState();
    if (isWalking)
      simulator.setState({
        position: computeDestination(
          position,
          WALKING_SPEED_M_PER_S,
          headingDeg,
        ),
      });
  }, FIX_INTERVAL_MS);
}

/** Stands in for the foreground location service. */
export function createFakeLocation({ simulator, clock }) {
  const getAccess = async () => simulator.getState().locationAccess;

  return {
    getAccess,

    async requestAccess() {
      if ((await getAccess()) === "undetermined")
        simulator.setState({ locationAccess: "granted" });
      return getAccess();
    },

    async watchFixes(onFix) {
      const access = await getAccess();
      if (access !== "granted" && access !== "approximate") {
        throw new Error(
          `locationAccess must be granted or approximate, got ${access}`,
        );
      }
      return emitFixes({ simulator, clock }, onFix);
    },
  };
}

/** Stands in for the background location service. `defineTask` sets the function that receives its fixes. */
export function createFakeBackgroundLocation({ simulator, clock }) {
  let runTask = null;
  let stopEmitting = null;
  const getPermission = async () => ({
    isGranted: simulator.getState().hasBackgroundLocationAccess,
    canAskAgain: true,
  });

  return {
    getPermission,
    requestPermission: getPermission,

    defineTask(task) {
      runTask = task;
    },

    async startUpdates() {
      const { hasBackgroundLocationAccess, isAppActive } = simulator.getState();
      if (!hasBackgroundLocationAccess)
        throw new Error("hasBackgroundLocationAccess must be true");
      if (!isAppActive)
        throw new Error(
          "isAppActive must be true to start a foreground service",
        );
      stopEmitting ??= emitFixes({ simulator, clock }, (fix) =>
        runTask?.([fix]),
      );
    },

    async stopUpdates() {
      stopEmitting?.();
      stopEmitting = null;
    },
  };
}
