import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";
import type { Profile } from "../auth/authApi";

export type ProfileUpdate = Schemas["ProfileUpdate"];

export function fetchProfile(): Promise<Profile> {
  return requestApi("get", "/profile", {});
}

export function updateProfile(body: ProfileUpdate): Promise<Profile> {
  return requestApi("patch", "/profile", { body });
}
