import { Screen } from "../../../shared/components/Screen";
import { ModuleGrid } from "../components/ModuleGrid";

export function HomeScreen() {
  return (
    <Screen>
      <ModuleGrid />
    </Screen>
  );
}
