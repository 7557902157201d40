import { useHasAccess } from "../../../domain/session/sessionStore";
import { FarmerHome } from "../components/FarmerHome";
import { GuestHome } from "../components/GuestHome";

export function HomeScreen() {
  return useHasAccess("localData") ? <FarmerHome /> : <GuestHome />;
}
