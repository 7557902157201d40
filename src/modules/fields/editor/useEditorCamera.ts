import { useEffect, useEffectEvent, useState, type RefObject } from "react";

import { useDefaultField } from "../../../domain/fields/useFields";
import { showLocationFailure } from "../../../domain/location/showLocationFailure";
import { useLocateDevice } from "../../../domain/location/useLocateDevice";
import { useProfile } from "../../../domain/session/sessionStore";
import type { MapHandle } from "../../../shared/device/map";
import {
  computeBounds,
  computeBoundsAround,
  type Bounds,
  type Coordinate,
} from "../../../shared/utils/geometry";

const LOCATION_RADIUS_METERS = 250;
const PROVINCE_RADIUS_METERS = 600;
const BOUNDARY_MARGIN_RATIO = 0.15;
const NEIGHBOURHOOD_MARGIN_RATIO = 0.8;

interface EditorCamera {
  initialBounds: Bounds;
  location: Coordinate | undefined;
  isLocating: boolean;
  centerOnLocation: () => void;
}

/** Starts on the drawing, else the farmer's fields, else the phone's location, else the province. */
export function useEditorCamera(
  mapRef: RefObject<MapHandle | null>,
  polygon: Coordinate[],
): EditorCamera {
  const { provinceCenter } = useProfile();
  const defaultField = useDefaultField();
  const locator = useLocateDevice();
  const location = locator.data?.coordinate;
  const [isLocationRequested, setIsLocationRequested] = useState(false);
  const [initialBounds] = useState(() => {
    if (polygon.length > 2) return computeBounds(polygon, BOUNDARY_MARGIN_RATIO);
    if (polygon[0]) return computeBoundsAround(polygon[0], LOCATION_RADIUS_METERS);
    if (defaultField) return computeBounds(defaultField.polygon, NEIGHBOURHOOD_MARGIN_RATIO);
    return computeBoundsAround(provinceCenter, PROVINCE_RADIUS_METERS);
  });

  const locateFirstField = useEffectEvent(() => {
    if (polygon.length === 0 && !defaultField) locator.mutate();
  });
  const moveCamera = useEffectEvent((center: Coordinate) => {
    // A slow automatic fix must not move the map once the farmer has started drawing.
    if (polygon.length > 0 && !isLocationRequested) return;
    mapRef.current?.fitBounds(computeBoundsAround(center, LOCATION_RADIUS_METERS));
  });

  useEffect(() => locateFirstField(), []);

  useEffect(() => {
    if (location) moveCamera(location);
  }, [location]);

  function centerOnLocation() {
    setIsLocationRequested(true);
    locator.mutate(undefined, { onSuccess: showLocationFailure });
  }

  return { initialBounds, location, isLocating: locator.isPending, centerOnLocation };
}
