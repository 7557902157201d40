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
}

export function ZoneRow({ field, zone, number }: ZoneRowProps) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const navigation = useAppNavigation();

  return (
    <View>
      <Divider />
      <ListItem
        leading={<ZoneNumber number={number} />}
        title={t(`imagery.problems.parts.${locateInField(zone.center, field.polygon)}`)}
        subtitle={formatArea(zone.areaHa)}
        trailing={
          zone.isNew && (
            <StatusBadge icon="alert-circle" tone="danger" label={t("imagery.problems.new")} />
          )
        }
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
