import { useTranslation } from "react-i18next";

import { useFields } from "../../../domain/fields/useFields";
import { ListItem } from "../../../shared/components/ListItem";
import { Screen } from "../../../shared/components/Screen";
import { TabHeader } from "../../../shared/components/TabHeader";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

export function FieldsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fields = useFields();
  return (
    <Screen header={<TabHeader title={t("common.modules.fields")} />}>
      {fields.map((field) => (
        <ListItem
          key={field.id}
          title={field.name}
          onPress={() => navigation.navigate("FieldDetail", { fieldId: field.id })}
        />
      ))}
    </Screen>
  );
}
