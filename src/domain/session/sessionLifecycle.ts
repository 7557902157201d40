import { setApiSession } from "../../services/api/apiClient";
import { revokeSession, type Session } from "../../services/auth/authApi";
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredProfile,
  writeStoredSession,
  writeStoredToken,
} from "../../services/storage/sessionStorage";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { logWarning } from "../../shared/utils/logger";
import { disableAlerts, enableAlerts } from "../alerts/alertDelivery";
import { deleteStoredQueries, removePrivateQueries } from "../cache/queryClient";
import { loadDrafts, unloadDrafts } from "../drafts/draftStore";
import { recoverInterruptedPhotos } from "../notes/draftPhotos";
import { closeRecords, openRecords } from "../sync/activeRecords";
import { startSync, stopSync } from "../sync/syncScheduler";
import { hasIdleTimeoutElapsed, setLastActivityTime } from "./activityClock";
import { useSessionStore, type Profile } from "./sessionStore";

function logStorageFailure(error: unknown): void {
  logWarning("session_storage_failed", error);
}

async function openLocalData(userId: string): Promise<void> {
  openRecords(userId);
  await loadDrafts(userId);
  void recoverInterruptedPhotos(userId);
}

function disconnectFromServer(): void {
  stopSync();
  setApiSession(null);
  removePrivateQueries();
}

async function activateSession({ profile, token }: Session): Promise<void> {
  disconnectFromServer();
  await openLocalData(profile.id);
  setApiSession({ token, onUnauthorized: expireSession });
  useSessionStore.setState({ status: "signedIn", profile });
  startSync(profile.id);
}

export async function startSession(session: Session): Promise<void> {
  const previousUserId = useSessionStore.getState().profile?.id;
  if (previousUserId && previousUserId !== session.profile.id) await signOut();
  setLastActivityTime(Date.now());
  await writeStoredSession(session).catch(logStorageFailure);
  await activateSession(session);
  void enableAlerts();
}

/** Resumes the stored session at start-up, unless it has been idle for too long. */
export async function restoreSession(): Promise<void> {
  const storedSession = await readStoredSession().catch(logStorageFailure);
  if (!storedSession) return;
  const { profile, token, lastActivityTime } = storedSession;
  setLastActivityTime(lastActivityTime);
  if (token && !hasIdleTimeoutElapsed()) {
    await activateSession({ profile, token });
  } else {
    useSessionStore.setState({ status: "expired", profile });
    await writeStoredToken(profile.id, null).catch(logStorageFailure);
  }
}

export function expireSession(): void {
  const { status, profile } = useSessionStore.getState();
  if (status === "guest" || status === "expired") return;
  disconnectFromServer();
  useSessionStore.setState({ status: "expired", profile });
  writeStoredToken(profile.id, null).catch(logStorageFailure);
}

/** Opens the local data of `profile`. The caller has checked the phone's screen lock. */
export async function startOfflineSession(profile: Profile): Promise<void> {
  await openLocalData(profile.id);
  setLastActivityTime(Date.now());
  useSessionStore.setState({ status: "offline", profile });
}

/** Works offline too. Records and drafts stay on the phone, encrypted, for their owner. */
export async function signOut(): Promise<void> {
  const { status, profile } = useSessionStore.getState();
  if (!profile) return;
  if (status === "signedIn") {
    revokeSession().catch((error: unknown) => logWarning("session_revocation_failed", error));
  }
  disconnectFromServer();
  useSessionStore.setState({ status: "guest", profile: null });
  closeRecords();
  unloadDrafts();
  await Promise.all([
    deleteStoredSession(profile.id),
    deleteStoredQueries(profile.id),
    disableAlerts(profile.id),
    getDeviceAdapters().sharing.deleteSharedFiles(),
  ]).catch(logStorageFailure);
}

/** Stores a newer profile of the current farmer. A late response for another one is ignored. */
export function replaceProfile(profile: Profile): void {
  const session = useSessionStore.getState();
  if (session.status === "guest" || session.profile.id !== profile.id) return;
  useSessionStore.setState({ status: session.status, profile });
  writeStoredProfile(profile).catch(logStorageFailure);
}
