import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFaq, useInfoLinks } from "../../../domain/usefulInfo/useUsefulInfo";
import { AppBar } from "../../../shared/components/AppBar";
import { Crossfade } from "../../../shared/components/Crossfade";
import { SearchField } from "../../../shared/components/form/SearchField";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { ListSkeleton } from "../../../shared/components/Skeleton";
import { spacing } from "../../../shared/styles/tokens";
import { FaqAccordion } from "../components/FaqAccordion";
import { InstitutionList } from "../components/InstitutionList";
import { NoContentView } from "../components/NoContentView";

const SECTIONS = ["faq", "links"] as const;

type Section = (typeof SECTIONS)[number];

export function UsefulInfoScreen() {
  const { t } = useTranslation();
  const faqQuery = useFaq();
  const linksQuery = useInfoLinks();
  const [section, setSection] = useState<Section>("faq");
  const [searchText, setSearchText] = useState("");
  const skeleton = <ListSkeleton rowCount={6} />;
  const empty = <NoContentView icon="book" title={t(`usefulInfo.empty.${section}`)} />;

  function selectSection(selectedSection: Section) {
    setSection(selectedSection);
    setSearchText("");
  }

  return (
    <Screen
      header={<AppBar title={t("common.modules.useful_info")} />}
      onRefresh={() => Promise.all([faqQuery.refetch(), linksQuery.refetch()])}
    >
      <SegmentedControl
        accessibilityLabel={t("common.modules.useful_info")}
        options={SECTIONS.map((value) => ({ value, label: t(`usefulInfo.sections.${value}`) }))}
        value={section}
        onChange={selectSection}
      />
      <SearchField
        placeholder={t(`usefulInfo.search.${section}`)}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Crossfade contentKey={section} style={styles.section}>
        {section === "faq" ? (
          <QueryView query={faqQuery} skeleton={skeleton} empty={empty}>
            {(items) => <FaqAccordion items={items} searchText={searchText} />}
          </QueryView>
        ) : (
          <QueryView query={linksQuery} skeleton={skeleton} empty={empty}>
            {(links) => <InstitutionList links={links} searchText={searchText} />}
          </QueryView>
        )}
      </Crossfade>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { flexGrow: 1, gap: spacing.md } });
