import { Children } from "react";
import { useMapChildReservation } from "./map-child-budget.js";

/**
 * Mounts a changing list of keyed map children, and reserves their share of the map's budget.
 *
 * They are sorted by key, so that none ever moves. React Native moves a view by removing and
 * inserting it, after which an iOS marker has lost its icon, an iOS polygon is gone, and an Android
 * shape has the geometry that it was first mounted with.
 *
 * @param {object} props
 * @param {number} [props.reservedCount] The number of native children, if it is not one per child.
 */
export function MapChildren({ reservedCount, children }) {
  const elements = Children.toArray(children);
  useMapChildReservation(reservedCount ?? elements.length);

  return elements.sort((first, second) => (first.key < second.key ? -1 : 1));
}
