import Crosshair from "lucide-react-native/icons/crosshair";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { IconTile, ListGroup, ListRow, StatusLine } from "../../ui/index.js";
import { CrewStatus } from "../crews/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";
import { TargetIcon } from "./TargetIcon.js";
import { TargetPicker } from "./TargetPicker.js";
import { isShapeCentre } from "./use-target.js";

/** Names the target, with the age of a crew's position. Tapping it chooses another. */
export function TargetCard({ target }) {
  const t = useStrings();
  const { formatPosition } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);

  function describeTarget() {
    if (target.crew) return <CrewStatus crew={target.crew} />;
    if (target.isMissing) {
      return (
        <StatusLine
          icon={TriangleAlert}
          color="colorWarning"
          text={t("missing")}
        />
      );
    }

    const position = formatPosition(target);
    return isShapeCentre(target) ? t("centre", { position }) : position;
  }

  function getRowProps() {
    if (!target)
      return {
        leading: <IconTile icon={Crosshair} />,
        title: t("noTarget.title"),
        subtitle: t("noTarget.subtitle"),
      };

    return {
      leading: <TargetIcon target={target} />,
      title: target.name,
      subtitle: describeTarget(),
    };
  }

  return (
    <>
      <ListGroup>
        <ListRow
          {...getRowProps()}
          chevron
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>
      {isPicking && <TargetPicker onClose={() => setIsPicking(false)} />}
    </>
  );
}
