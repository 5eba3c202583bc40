import { describeImportNotices } from "@flankline/core/format-catalog";
import { Banner } from "../../../ui/index.js";
import { useStrings } from "../strings.js";

/** A banner for each reason that part of a file is left out or changed. */
export function ImportNotices({ result }) {
  const t = useStrings();
  return describeImportNotices(result, t).map(({ key, title, message }) => (
    <Banner key={key} title={title} message={message} />
  ));
}
