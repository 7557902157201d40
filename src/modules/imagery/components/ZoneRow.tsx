import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import { locateInField } from "../../../domain/imagery/locateInField";
import type { ProblemZone } from "../../../domain/imagery/observations";
import { Button } from "../../../shared/components/Button";
import { Divider } from "../../../shared/components/Divider";
import { ListItem } from "../../../shared/components/ListItem";
import { StatusBadge } from "../../../shared/components/StatusBadge";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { ZoneNumber } from "./ZoneNumber";

interface ZoneRowProps {
  field: Field;
  zone: ProblemZone;
  number: number;
  onPress: () => void;
}

export function ZoneRow({ field, zone, number, onPress }: ZoneRowProps) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const navigation = useAppNavigation();
  const part = t(`imagery.problems.parts.${locateInField(zone.center, field.polygon)}`);
  const area = formatArea(zone.areaHa);
  const newLabel = zone.isNew && t("imagery.problems.new");

  return (
    <View>
      <Divider />
      <ListItem
        leading={<ZoneNumber number={number} />}
        title={part}
        subtitle={area}
        trailing={newLabel && <StatusBadge icon="alert-circle" tone="danger" label={newLabel} />}
        actionIcon="mci:magnify-plus-outline"
        accessibilityLabel={clsx(t("imagery.problems.showZone", { number, part, area }), newLabel)}
        onPress={onPress}
      />
      <Button
        variant="secondary"
        isCompact
        icon="mci:map-marker-plus"
        label={t("imagery.problems.addNote")}
        accessibilityLabel={t("imagery.problems.addNoteToZone", { number })}
        onPress={() =>
          navigation.navigate("NoteEditor", { fieldId: field.id, location: zone.center })
        }
      />
    </View>
  );
}
