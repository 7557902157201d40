import type { SmsChallenge } from "../../shared/components/form/SmsCodeForm";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

export type Credentials = Schemas["Credentials"];
export type PasswordChange = Schemas["PasswordChange"];
export type Profile = Schemas["ProfileRead"];
export type Session = Schemas["SessionRead"];

export function toSmsChallenge({
  resendDelaySeconds,
  ...challenge
}: Schemas["ChallengeRead"]): SmsChallenge {
  return { ...challenge, resendAt: Date.now() + resendDelaySeconds * 1000 };
}

export async function submitCredentials(body: Credentials): Promise<SmsChallenge> {
  return toSmsChallenge(await requestApi("post", "/auth/login", { body }));
}

export async function resendSignInCode(challengeId: string): Promise<SmsChallenge> {
  return toSmsChallenge(await requestApi("post", "/auth/resend", { body: { challengeId } }));
}

export function submitSignInCode(body: Schemas["ChallengeAnswer"]): Promise<Session> {
  return requestApi("post", "/auth/verify", { body });
}

export function submitPasswordChange(body: PasswordChange, token?: string): Promise<Profile> {
  return requestApi("post", "/auth/password", { body, token });
}

export function reportActivity(): Promise<void> {
  return requestApi("post", "/auth/activity", {});
}

export function revokeSession(): Promise<void> {
  return requestApi("post", "/auth/logout", {});
}
