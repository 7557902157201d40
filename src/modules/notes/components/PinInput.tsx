import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import { computeDistanceToBounds } from "../../../domain/location/computeDistanceToBounds";
import type { NoteTag } from "../../../domain/notes/noteRules";
import type { NotePin } from "../../../domain/notes/useNotePin";
import { Banner } from "../../../shared/components/Banner";
import { FormField } from "../../../shared/components/form/FormField";
import { IconButton } from "../../../shared/components/IconButton";
import { LocateButton } from "../../../shared/components/map/LocateButton";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { radii, spacing } from "../../../shared/styles/tokens";
import { computeBounds, computeCenter, type Coordinate } from "../../../shared/utils/geometry";
import { playHaptic } from "../../../shared/utils/haptics";
import type { FullScreenMapState } from "../useFullScreenMap";
import { FullScreenPinMap } from "./FullScreenPinMap";
import { NotesMap } from "./NotesMap";

// Beyond GPS error and the road beside the field.
const DISTANT_PIN_METERS = 100;

interface PinInputProps {
  field: Field;
  tag: NoteTag;
  pin: NotePin;
  fullScreenMap: FullScreenMapState;
}

export function PinInput({ field, tag, pin, fullScreenMap }: PinInputProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { coordinate, gpsStatus } = pin;
  const fieldBounds = computeBounds(field.polygon);
  const distanceMeters = coordinate ? computeDistanceToBounds(coordinate, fieldBounds) : 0;
  const isLocating = gpsStatus === "locating";

  function placePin(target: Coordinate) {
    playHaptic("impact");
    pin.placePin(target);
  }

  function placePinAtCenter() {
    placePin(computeCenter(fieldBounds));
  }

  const pinProps = { id: "pin", tag, accessibilityLabel: t("notes.pin.name"), onDragEnd: placePin };
  const mapProps = {
    field,
    accessibilityLabel: t("notes.pin.label"),
    pins: coordinate ? [{ ...pinProps, coordinate }] : [],
    onPress: placePin,
  };
  return (
    <>
      <FormField
        label={t("notes.pin.label")}
        hint={t(isLocating ? "notes.pin.locating" : "notes.pin.hint")}
      >
        <NotesMap {...mapProps} style={styles.map}>
          <View style={styles.expandControl}>
            <IconButton
              variant="floating"
              icon="expand"
              label={t("notes.pin.expand")}
              onPress={fullScreenMap.openMap}
            />
          </View>
          <View style={styles.controls}>
            <IconButton
              variant="floating"
              icon="mci:map-marker-radius-outline"
              label={t("notes.pin.useCenter")}
              onPress={placePinAtCenter}
            />
            <LocateButton
              label={t("notes.pin.useDevice")}
              isLocating={isLocating}
              onPress={pin.placePinAtDevice}
            />
          </View>
        </NotesMap>
      </FormField>
      {fullScreenMap.isOpen && <FullScreenPinMap {...mapProps} onClose={fullScreenMap.closeMap} />}
      {gpsStatus === "denied" && (
        <Banner
          tone="warning"
          icon="mci:map-marker-off"
          message={t("notes.pin.denied")}
          action={{
            label: t("common.openSettings"),
            onPress: () => getDeviceAdapters().openSystemSettings(),
          }}
        />
      )}
      {gpsStatus === "unavailable" && (
        <Banner tone="warning" icon="mci:map-marker-off" message={t("notes.pin.unavailable")} />
      )}
      {distanceMeters >= DISTANT_PIN_METERS && (
        <Banner
          tone="warning"
          icon="mci:map-marker-distance"
          message={t("notes.pin.distant", {
            kilometers: formatNumber(distanceMeters / 1000, { maxFractionDigits: 1 }),
          })}
          action={{ label: t("notes.pin.moveToField"), onPress: placePinAtCenter }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1.5, borderRadius: radii.card },
  expandControl: { position: "absolute", left: spacing.sm, bottom: spacing.xxxl },
  controls: { position: "absolute", right: spacing.sm, bottom: spacing.xxxl, gap: spacing.sm },
});
