import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { fetchProfile, updateProfile, type ProfileUpdate } from "../../services/profile/profileApi";
import type { Language } from "../../shared/i18n/language";
import { logWarning } from "../../shared/utils/logger";
import { replaceProfile } from "../session/sessionLifecycle";
import { useSessionStore, type Profile } from "../session/sessionStore";
import { updateSettings } from "./settingsStore";

function replaceProfileInBackground(requestProfile: () => Promise<Profile>): void {
  if (useSessionStore.getState().status !== "signedIn") return;
  requestProfile().then(replaceProfile, (error: unknown) =>
    logWarning("profile_request_failed", error),
  );
}

export function refreshProfile(): void {
  replaceProfileInBackground(fetchProfile);
}

/** Takes effect at once, also for guests and offline. The next sign-in repeats a failed upload. */
export function selectLanguage(language: Language): void {
  updateSettings({ language });
  replaceProfileInBackground(() => updateProfile({ language }));
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileUpdate> {
  // One scope sends quick successive changes in order.
  return useMutation({
    mutationFn: updateProfile,
    onSuccess: replaceProfile,
    scope: { id: "profile" },
  });
}
