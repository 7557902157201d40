import type { IconName } from "../components/Icon";
import type { Tone } from "../styles/colors";
import type { ModuleId } from "./moduleIds";
import type { AccessLevel } from "./routeAccess";
import type { AppNavigation } from "./useAppNavigation";

interface AppModule {
  icon: IconName;
  tone: Tone;
  access: AccessLevel;
  openModule: (navigation: AppNavigation) => void;
}

export const APP_MODULES: Record<ModuleId, AppModule> = {
  card_loan: {
    icon: "card",
    tone: "warning",
    access: "signedIn",
    openModule: (navigation) => navigation.navigate("CardLoan"),
  },
  banking: {
    icon: "mci:bank",
    tone: "info",
    access: "signedIn",
    openModule: (navigation) => navigation.navigate("MyBank"),
  },
  fields: {
    icon: "leaf",
    tone: "primary",
    access: "localData",
    openModule: (navigation) => navigation.navigate("Tabs", { screen: "Fields" }),
  },
  budget: {
    icon: "wallet",
    tone: "tertiary",
    access: "localData",
    openModule: (navigation) => navigation.navigate("Tabs", { screen: "Budget" }),
  },
  markets: {
    icon: "stats-chart",
    tone: "primary",
    access: "public",
    openModule: (navigation) => navigation.navigate("Tabs", { screen: "Markets" }),
  },
  insurance: {
    icon: "shield-checkmark",
    tone: "info",
    access: "signedIn",
    openModule: (navigation) => navigation.navigate("Insurance"),
  },
  news: {
    icon: "newspaper",
    tone: "info",
    access: "public",
    openModule: (navigation) => navigation.navigate("News"),
  },
  useful_info: {
    icon: "book",
    tone: "warning",
    access: "public",
    openModule: (navigation) => navigation.navigate("UsefulInfo"),
  },
  contact: {
    icon: "chatbubble-ellipses",
    tone: "tertiary",
    access: "public",
    openModule: (navigation) => navigation.navigate("Contact"),
  },
};
