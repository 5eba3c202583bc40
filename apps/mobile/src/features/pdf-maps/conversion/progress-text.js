import { useStrings } from "../strings.js";

const { translate } = useStrings;
const SECONDS_STEP = 5;

/** @param {{ remainingMs: number | null } | null} activity Null while the conversion waits its turn. */
export function describeTimeLeft(activity) {
  if (!activity) return translate("progress.waiting");
  if (activity.remainingMs === null) return translate("progress.estimating");

  const seconds =
    SECONDS_STEP *
    Math.max(1, Math.ceil(activity.remainingMs / 1000 / SECONDS_STEP));
  if (seconds < 60) return translate("progress.seconds", { count: seconds });
  return translate("progress.minutes", { count: Math.round(seconds / 60) });
}

function getStepStatuses(conversion, activity) {
  if (!conversion) return ["done", "done"];
  if (!activity) return ["pending", "pending"];
  return activity.step === "saving"
    ? ["done", "active"]
    : ["active", "pending"];
}

/** Returns the steps of a sheet's conversion for `ProgressSteps`. */
export function listConversionSteps(
  { conversion, detail, viewport: { crs } },
  activity,
) {
  const [drawStatus, saveStatus] = getStepStatuses(conversion, activity);
  const grid = crs.utmZone
    ? translate("progress.zone", {
        datum: crs.datumName,
        zone: crs.utmZone.zone,
      })
    : crs.datumName;
  const tiles = conversion?.totalTileCount
    ? translate("progress.tiles", {
        done: Math.round(conversion.progress * conversion.totalTileCount),
        total: conversion.totalTileCount,
      })
    : undefined;

  return [
    { label: translate("progress.readStep"), detail: grid, status: "done" },
    {
      label: translate(`progress.${conversion?.detail ?? detail}Step`),
      detail: tiles,
      status: drawStatus,
    },
    { label: translate("progress.saveStep"), status: saveStatus },
  ];
}
