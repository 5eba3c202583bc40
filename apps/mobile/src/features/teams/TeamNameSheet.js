import { PromptSheet } from "../../ui/index.js";
import { describeMapDataError } from "../map-data/index.js";
import { useStrings } from "./strings.js";

const MAX_TEAM_NAME_LENGTH = 120;

/** A `PromptSheet` for a team's name. */
export function TeamNameSheet(props) {
  const t = useStrings();
  return (
    <PromptSheet
      label={t("nameLabel")}
      maxLength={MAX_TEAM_NAME_LENGTH}
      autoCapitalize="words"
      describeError={describeMapDataError}
      {...props}
    />
  );
}
