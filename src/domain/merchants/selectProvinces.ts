/** Selection of the provinces to request. Their names are all that the server learns. */

import type { MerchantCoverage } from "../../services/merchants/merchantsApi";
import {
  computeCenter,
  computeDistanceMeters,
  type Bounds,
  type Coordinate,
} from "../../shared/utils/geometry";
import { normalizeSearchText } from "../../shared/utils/search";
import { computeDistanceToBounds } from "../location/computeDistanceToBounds";

const NEARBY_PROVINCE_COUNT = 3;
const MAX_VISIBLE_PROVINCE_COUNT = 6;
const MAX_SEARCHED_PROVINCE_COUNT = 3;
const MIN_PROVINCE_PREFIX_LENGTH = 3;

function listProvinces(coverage: { province: string }[]): string[] {
  return [...new Set(coverage.map(({ province }) => province))];
}

function rankProvinces(coverage: MerchantCoverage[], point: Coordinate): string[] {
  return listProvinces(
    coverage
      .map((area) => ({
        province: area.province,
        edgeDistance: computeDistanceToBounds(point, area),
        centerDistance: computeDistanceMeters(point, area),
      }))
      .sort(
        (left, right) =>
          left.edgeDistance - right.edgeDistance || left.centerDistance - right.centerDistance,
      ),
  );
}

export function selectNearbyProvinces(coverage: MerchantCoverage[], point: Coordinate): string[] {
  return rankProvinces(coverage, point).slice(0, NEARBY_PROVINCE_COUNT);
}

export function selectVisibleProvinces(coverage: MerchantCoverage[], viewport: Bounds): string[] {
  const visibleAreas = coverage.filter(
    (area) =>
      area.south <= viewport.north &&
      area.north >= viewport.south &&
      area.west <= viewport.east &&
      area.east >= viewport.west,
  );
  return rankProvinces(visibleAreas, computeCenter(viewport)).slice(0, MAX_VISIBLE_PROVINCE_COUNT);
}

export function selectSearchedProvinces(coverage: MerchantCoverage[], search: string): string[] {
  const prefixes = normalizeSearchText(search)
    .split(/\s+/)
    .filter((word) => word.length >= MIN_PROVINCE_PREFIX_LENGTH);
  return listProvinces(coverage)
    .filter((name) => prefixes.some((prefix) => normalizeSearchText(name).startsWith(prefix)))
    .slice(0, MAX_SEARCHED_PROVINCE_COUNT);
}
