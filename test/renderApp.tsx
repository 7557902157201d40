import { act, render } from "@testing-library/react-native";

import { AppNavigator } from "../src/app/navigation/AppNavigator";
import { navigationRef } from "../src/app/navigation/navigationRef";
import { AppProviders } from "../src/app/providers/AppProviders";
import { startSession } from "../src/domain/session/sessionLifecycle";
import { loadRecords } from "../src/domain/sync/activeRecords";
import type { Profile } from "../src/services/auth/authApi";
import type { RootStackParamList } from "../src/shared/navigation/routes";
import { buildProfile } from "./builders/profile";

export async function signInFarmer(overrides: Partial<Profile> = {}): Promise<Profile> {
  const profile = buildProfile(overrides);
  await startSession({ profile, token: `token-of-${profile.id}` });
  await loadRecords();
  return profile;
}

/** Renders the whole app with its real navigation, and opens the route `name`. */
export async function renderApp<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  render(
    <AppProviders>
      <AppNavigator />
    </AppProviders>,
  );
  await act(async () => navigationRef.dispatch({ type: "NAVIGATE", payload: { name, params } }));
}
