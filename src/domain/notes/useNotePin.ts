import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";

import type { Coordinate } from "../../shared/utils/geometry";
import { useLocateDevice } from "../location/useLocateDevice";
import type { NoteEditor } from "./useNoteEditor";

// A first fix without mobile data, which assists GPS, often takes over half a minute.
const GPS_TIMEOUT_MS = 45_000;

export interface NotePin {
  coordinate: Coordinate | null;
  gpsStatus: "idle" | "locating" | "found" | "denied" | "unavailable";
  placePin: (coordinate: Coordinate) => void;
  placePinAtDevice: () => void;
}

function setLocation(form: NoteEditor["form"], coordinate: Coordinate): void {
  form.setValue("location", coordinate);
  form.clearErrors("location");
}

/** The note's pin: the form's location or, for a note without one, the phone's position. */
export function useNotePin({ form, hasDraft }: NoteEditor): NotePin {
  const location = useWatch({ control: form.control, name: "location" });
  const {
    mutate: locateDevice,
    reset: cancelLocating,
    ...gps
  } = useLocateDevice({
    timeoutMs: GPS_TIMEOUT_MS,
  });
  const [startsWithoutPin] = useState(location === null);
  const defaultCoordinate = location ? undefined : gps.data?.coordinate;

  useEffect(() => {
    if (startsWithoutPin) locateDevice();
  }, [startsWithoutPin, locateDevice]);

  // The default enters the form with the farmer's first change, so it is never a draft by itself.
  useEffect(() => {
    if (!hasDraft || !defaultCoordinate) return;
    setLocation(form, defaultCoordinate);
  }, [form, hasDraft, defaultCoordinate]);

  function placePin(coordinate: Coordinate) {
    cancelLocating();
    setLocation(form, coordinate);
  }

  return {
    coordinate: defaultCoordinate ?? location,
    gpsStatus: gps.isPending ? "locating" : (gps.data?.status ?? "idle"),
    placePin,
    placePinAtDevice: () =>
      locateDevice(undefined, {
        onSuccess: ({ coordinate }) => coordinate && placePin(coordinate),
      }),
  };
}
