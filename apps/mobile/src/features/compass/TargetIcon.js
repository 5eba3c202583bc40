import MapPin from "lucide-react-native/icons/map-pin";
import { Avatar, IconTile } from "../../ui/index.js";
import { VEHICLE_ICONS } from "../crews/index.js";
import { SymbolIcon } from "../scene/index.js";

/** A target's symbol, its crew's vehicle, or a pin. */
export function TargetIcon({ target: { item, crew } }) {
  if (!item)
    return <Avatar icon={crew ? VEHICLE_ICONS[crew.vehicleType] : MapPin} />;

  return (
    <IconTile>
      <SymbolIcon item={item} />
    </IconTile>
  );
}
