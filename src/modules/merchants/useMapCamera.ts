import { useEffect, useEffectEvent, useState, type RefObject } from "react";

import { showLocationFailure } from "../../domain/location/showLocationFailure";
import { useLocateDevice } from "../../domain/location/useLocateDevice";
import { storeDevicePosition, type Origin } from "../../domain/merchants/useOrigin";
import { useProfile } from "../../domain/session/sessionStore";
import type { MapHandle } from "../../shared/device/map";
import {
  computeCenter,
  computeDistanceMeters,
  type Bounds,
  type Coordinate,
} from "../../shared/utils/geometry";
import { computeTownBounds } from "./cameraTargets";

const PAN_THRESHOLD_METERS = 1000;

interface MapCameraOptions {
  mapRef: RefObject<MapHandle | null>;
  origin: Origin;
  hasSelection: boolean;
}

export interface MapCamera {
  viewport: Bounds;
  setViewport: (viewport: Bounds) => void;
  centerOnDevice: () => void;
  isLocating: boolean;
  isLocationDenied: boolean;
}

/** Starts on `origin` without waiting, asks for the location, and moves there once it is found. */
export function useMapCamera({ mapRef, origin, hasSelection }: MapCameraOptions): MapCamera {
  const userId = useProfile().id;
  const [initialCenter] = useState(origin.coordinate);
  const [viewport, setViewport] = useState(() => computeTownBounds(initialCenter));
  const { mutate: locateDevice, isPending: isLocating, data: location } = useLocateDevice();

  function moveCamera(center: Coordinate) {
    // The map is unmounted while the list is shown, and opens on `viewport`.
    if (mapRef.current) mapRef.current.fitBounds(computeTownBounds(center));
    else setViewport(computeTownBounds(center));
  }

  const handleFirstPosition = useEffectEvent((position: Coordinate) => {
    storeDevicePosition(userId, position);
    const panMeters = computeDistanceMeters(initialCenter, computeCenter(viewport));
    if (!hasSelection && panMeters < PAN_THRESHOLD_METERS) moveCamera(position);
  });

  useEffect(() => {
    locateDevice(undefined, {
      onSuccess: ({ coordinate }) => coordinate && handleFirstPosition(coordinate),
    });
  }, [locateDevice]);

  function centerOnDevice() {
    locateDevice(undefined, {
      onSuccess(result) {
        if (result.coordinate) storeDevicePosition(userId, result.coordinate);
        showLocationFailure(result);
        moveCamera(result.coordinate ?? origin.coordinate);
      },
    });
  }

  const isLocationDenied = location?.status === "denied" && !origin.isDevice;
  return { viewport, setViewport, centerOnDevice, isLocating, isLocationDenied };
}
