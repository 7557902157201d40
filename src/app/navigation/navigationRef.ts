import { createNavigationContainerRef } from "@react-navigation/native";

import type { RootStackParamList } from "../../shared/navigation/routes";

export const navigationRef = createNavigationContainerRef<RootStackParamList>();
