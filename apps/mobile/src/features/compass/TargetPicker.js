import { measureDistanceM } from "@flankline/core/measurement";
import { getItemCentre } from "@flankline/core/scene";
import { getItemTitle } from "@flankline/core/symbols";
import { useRouter } from "expo-router";
import Search from "lucide-react-native/icons/search";
import { useMemo, useState } from "react";
import { useInstance } from "../../runtime/index.js";
import {
  BottomSheet,
  Button,
  ListGroup,
  ListRow,
  Subtitle,
} from "../../ui/index.js";
import { CrewStatus, useCrewPositions } from "../crews/index.js";
import { sortItems } from "../items/index.js";
import { useCurrentMap, useMapItems } from "../map-data/index.js";
import { useMapCamera, usePanels } from "../map/index.js";
import { getPositionTracker } from "../position/index.js";
import { useFormatters } from "../preferences/index.js";
import { useStrings } from "./strings.js";
import { TargetIcon } from "./TargetIcon.js";
import { isShapeCentre } from "./use-target.js";

const MAX_ITEM_COUNT = 30;

function sortByDistance(positions, origin) {
  return positions
    .map((position) => ({
      ...position,
      distanceM: measureDistanceM(origin, position),
    }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

function listNearestItemTargets(items, origin) {
  return sortItems(items, "distance", origin)
    .slice(0, MAX_ITEM_COUNT)
    .map((item) => ({
      ...getItemCentre(item),
      name: getItemTitle(item),
      item,
    }));
}

/** Chooses the compass's target among the current map's nearest items and its crews. */
export function TargetPicker({ onClose }) {
  const t = useStrings();
  const router = useRouter();
  const camera = useMapCamera();
  const positionTracker = useInstance(getPositionTracker);
  const { openPanel } = usePanels();
  const { formatOffset, formatPosition } = useFormatters();
  const items = useMapItems();
  const crews = useCrewPositions(useCurrentMap().id).filter(
    ({ isOwn }) => !isOwn,
  );

  const [fix] = useState(positionTracker.getCurrentFix);
  const [origin] = useState(() => fix ?? camera.getView().centre);
  const itemTargets = useMemo(
    () => listNearestItemTargets(items, origin),
    [items, origin],
  );
  const crewTargets = crews.map((crew) => ({
    lat: crew.lat,
    lon: crew.lon,
    name: crew.name,
    crew,
  }));
  const targets = sortByDistance([...itemTargets, ...crewTargets], origin);

  function chooseTarget({ lat, lon, name: targetName, item, crew }) {
    router.setParams({
      lat,
      lon,
      name: targetName,
      itemId: item?.id,
      userId: crew?.userId,
    });
    onClose();
  }

  function describeTarget(target) {
    const detail = fix ? formatOffset(fix, target) : formatPosition(target);
    if (target.crew) return <CrewStatus crew={target.crew} detail={detail} />;
    return isShapeCentre(target) ? t("centre", { position: detail }) : detail;
  }

  return (
    <BottomSheet
      title={t("picker.title")}
      subtitle={t(targets.length > 0 ? "picker.subtitle" : "picker.empty")}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon={Search}
          label={t("picker.search")}
          onPress={() => openPanel("search")}
        />
      }
    >
      <ListGroup plain>
        {targets.map((target) => (
          <ListRow
            key={target.item?.id ?? target.crew.userId}
            leading={<TargetIcon target={target} />}
            title={target.name}
            subtitle={describeTarget(target)}
            onPress={() => chooseTarget(target)}
          />
        ))}
      </ListGroup>
      {items.length > MAX_ITEM_COUNT && <Subtitle>{t("picker.more")}</Subtitle>}
    </BottomSheet>
  );
}
