import { PromptSheet } from "../../ui/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { EMAIL_INPUT_PROPS, parseEmailAddress } from "./email-address.js";
import { useStrings } from "./strings.js";

/** A `PromptSheet` that passes a valid email address to `onSubmit`. */
export function EmailPromptSheet({ onSubmit, ...props }) {
  const t = useStrings();

  return (
    <PromptSheet
      label={t("email.label")}
      placeholder={t("email.placeholder")}
      validate={(text) =>
        parseEmailAddress(text) !== null || t("email.invalid")
      }
      describeError={describeMapDataError}
      onSubmit={(text) => onSubmit(parseEmailAddress(text))}
      {...EMAIL_INPUT_PROPS}
      {...props}
    />
  );
}
