import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { InfoLink } from "../../../domain/usefulInfo/useUsefulInfo";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { matchesSearch } from "../../../shared/utils/search";
import { showToast } from "../../../shared/utils/toast";
import { NoContentView } from "./NoContentView";

// At a larger font scale, a host name needs the width of the tile to stay on one line.
const MAX_FONT_SCALE_WITH_TILE = 1.3;

function formatHostname(url: string): string {
  return new URL(url).hostname.replace(/^www\./, "");
}

export function InstitutionList({ links, searchText }: { links: InfoLink[]; searchText: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const matches = links.filter(({ name, url }) =>
    matchesSearch(searchText, [name, formatHostname(url)]),
  );

  function openWebsite(url: string) {
    openBrowserAsync(url, { toolbarColor: colors.surface, controlsColor: colors.primary }).catch(
      () => showToast("error", t("usefulInfo.openFailed")),
    );
  }

  if (matches.length === 0) {
    return <NoContentView icon="search" title={t("usefulInfo.noResults")} />;
  }
  return (
    <ListGroup>
      {matches.map(({ id, name, url }) => (
        <ListItem
          key={id}
          leading={
            fontScale <= MAX_FONT_SCALE_WITH_TILE && <IconTile icon="globe-outline" tone="info" />
          }
          title={name}
          subtitle={formatHostname(url)}
          actionIcon="open-outline"
          onPress={() => openWebsite(url)}
        />
      ))}
    </ListGroup>
  );
}
