import { CarFront, Plane, RadioTower, Truck, UserRound } from "lucide-react";

export const VEHICLE_ICONS = {
  light_unit: CarFront,
  tanker: Truck,
  command: RadioTower,
  aircraft: Plane,
  other: UserRound,
};
