import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { BudgetScreen } from "../../modules/budget/screens/BudgetScreen";
import { FieldsScreen } from "../../modules/fields/screens/FieldsScreen";
import { HomeScreen } from "../../modules/home/screens/HomeScreen";
import { MarketsScreen } from "../../modules/markets/screens/MarketsScreen";
import { MoreScreen } from "../../modules/more/screens/MoreScreen";
import type { TabParamList } from "../../shared/navigation/routes";
import { renderGuardedScreen } from "./RouteGuard";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderGuardedScreen}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Fields" component={FieldsScreen} />
      <Tabs.Screen name="Budget" component={BudgetScreen} />
      <Tabs.Screen name="Markets" component={MarketsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
