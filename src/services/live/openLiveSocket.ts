import { getSessionToken, resolveApiUrl } from "../api/apiClient";

const SUBPROTOCOL = "cemre";
const SESSION_ENDED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface LiveSocketHandlers {
  onSubscribe: (state: { isReconnection: boolean }) => void;
  onTopic: (topic: string) => void;
  onSessionEnd: () => void;
}

/** Keeps a WebSocket open for the current session, or for a guest. Returns a function that closes it. */
export function openLiveSocket({
  onSubscribe,
  onTopic,
  onSessionEnd,
}: LiveSocketHandlers): () => void {
  const url = resolveApiUrl("/live").replace(/^http/, "ws");
  const token = getSessionToken();
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket() {
    socket = new WebSocket(url, token ? [SUBPROTOCOL, token] : [SUBPROTOCOL]);
    socket.onmessage = ({ data }) => {
      const { topic } = JSON.parse(data) as { topic: string };
      if (topic !== "subscribed") return onTopic(topic);
      onSubscribe({ isReconnection: failureCount > 0 });
      failureCount = 0;
    };
    socket.onclose = ({ code }) => {
      if (code === SESSION_ENDED_CLOSE_CODE) {
        if (token === getSessionToken()) onSessionEnd();
        return;
      }
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      // The jitter spreads the reconnections of all phones after a server restart.
      retryTimer = setTimeout(connectSocket, delayMs * (0.5 + Math.random()));
    };
  }

  connectSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
