/** Returns the one candidate of `result` if nothing about it is left for the user to confirm. */
export function getCertainCandidate({ status, candidates: [candidate] }) {
  return status === "ok" && !candidate.usesChosenGrid ? candidate : null;
}
