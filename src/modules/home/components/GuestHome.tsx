import { useTranslation } from "react-i18next";

import { useGuestHome } from "../../../domain/home/useHome";
import { Button } from "../../../shared/components/Button";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { ListSkeleton } from "../../../shared/components/Skeleton";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { GuestHero } from "./GuestHero";
import { HeadlinePrices } from "./HeadlinePrices";
import { LatestNews } from "./LatestNews";
import { ModuleGrid } from "./ModuleGrid";

export function GuestHome() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useGuestHome();

  return (
    <Screen onRefresh={query.refetch} hero={<GuestHero phone={query.data?.contactCenterPhone} />}>
      <ListGroup>
        <ListItem
          title={t("home.invitationTitle")}
          subtitle={t("home.invitationMessage")}
          trailing={
            <Button
              isCompact
              label={t("common.signIn")}
              onPress={() => navigation.navigate("SignIn")}
            />
          }
        />
      </ListGroup>
      <ModuleGrid />
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(home) => (
          <>
            <HeadlinePrices prices={home.prices} />
            <LatestNews items={home.news} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
