import { Banner } from "../../ui/index.js";
import { useStrings } from "./strings.js";

/** Returns a function that says in the user's words why a request failed and what to do. */
export function useErrorMessage() {
  const t = useStrings();
  return (error) => t([`errors.${error.code}`, "errors.default"]);
}

/** A banner for a failed request. It renders nothing without an `error`. */
export function RequestError({ title, error, action }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Banner tone="warning" title={title} action={action}>
      {getErrorMessage(error)}
    </Banner>
  );
}
