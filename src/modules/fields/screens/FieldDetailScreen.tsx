import { useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRecord } from "../../../domain/sync/useRecords";
import { AppBar } from "../../../shared/components/AppBar";
import { Crossfade } from "../../../shared/components/Crossfade";
import { Screen } from "../../../shared/components/Screen";
import { ScrollableTabs } from "../../../shared/components/ScrollableTabs";
import { StateView } from "../../../shared/components/StateView";
import { useIsShortWindow } from "../../../shared/hooks/useIsShortWindow";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { FieldDetailTab, ScreenProps } from "../../../shared/navigation/routes";
import type { CalendarDate } from "../../../shared/utils/dates";
import type { ImageryTabProps } from "../../imagery/components/ImageryLayout";
import { HealthTab } from "../../imagery/tabs/HealthTab";
import { ProblemsTab } from "../../imagery/tabs/ProblemsTab";
import { WaterStressTab } from "../../imagery/tabs/WaterStressTab";
import { NotesTab } from "../../notes/tabs/NotesTab";
import { DiseaseTab } from "../../weather/tabs/DiseaseTab";
import { OperationsTab } from "../../weather/tabs/OperationsTab";
import { WeatherTab } from "../../weather/tabs/WeatherTab";
import { AdvisoryBanner } from "../components/AdvisoryBanner";

const TAB_COMPONENTS: Record<FieldDetailTab, ComponentType<ImageryTabProps>> = {
  health: HealthTab,
  problems: ProblemsTab,
  waterStress: WaterStressTab,
  disease: DiseaseTab,
  weather: WeatherTab,
  operations: OperationsTab,
  notes: NotesTab,
};
const TABS = Object.keys(TAB_COMPONENTS) as FieldDetailTab[];

export function FieldDetailScreen({ navigation, route }: ScreenProps<"FieldDetail">) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const isShortWindow = useIsShortWindow();
  const { fieldId, tab = "health" } = route.params;
  const field = useRecord("field", fieldId);
  // Held here, so that the three imagery tabs show the same image.
  const [imageDate, setImageDate] = useState<CalendarDate | null>(null);
  const TabContent = TAB_COMPONENTS[tab];

  if (!field) {
    return (
      <Screen header={<AppBar title={t("common.modules.fields")} />}>
        <StateView
          icon="leaf"
          title={t("fieldDetail.missingTitle")}
          message={t("fieldDetail.missingMessage")}
          action={{
            label: t("fields.backToList"),
            onPress: () => navigation.popTo("Tabs", { screen: "Fields" }),
          }}
        />
      </Screen>
    );
  }
  const subtitle = `${t(`crops.names.${field.crop}`)} · ${formatArea(field.areaHa)}`;
  return (
    <Screen
      isScrollable={false}
      header={
        <AppBar
          title={field.name}
          subtitle={isShortWindow ? undefined : subtitle}
          action={{
            icon: "mci:pencil-outline",
            label: t("fieldDetail.editField"),
            onPress: () => navigation.navigate("FieldEditor", { fieldId }),
          }}
        />
      }
    >
      <ScrollableTabs
        tabs={TABS.map((value) => ({ value, label: t(`fieldDetail.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      {tab !== "notes" && !isShortWindow && <AdvisoryBanner />}
      <Crossfade contentKey={`${field.id}/${tab}`} style={styles.tabContent}>
        <TabContent field={field} imageDate={imageDate} onSelectDate={setImageDate} />
      </Crossfade>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabContent: { flex: 1 },
});
