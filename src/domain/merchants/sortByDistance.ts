import type { Merchant } from "../../services/merchants/merchantsApi";
import { computeDistanceMeters, type Coordinate } from "../../shared/utils/geometry";

export function sortByDistance(merchants: Merchant[], point: Coordinate): Merchant[] {
  return merchants
    .map((merchant) => ({ merchant, distance: computeDistanceMeters(point, merchant) }))
    .sort((left, right) => left.distance - right.distance)
    .map(({ merchant }) => merchant);
}
