import { useEffect, useState } from "react";

import { API_URL } from "../adapters/apiUrl";
import { SystemBanner } from "./SystemBanner";

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 15_000;

interface Sms {
  code: string;
  text: string;
}

async function fetchLatestSms(): Promise<Sms | null> {
  const response = await fetch(`${API_URL}/dev/sms`);
  return response.json();
}

/** Shows each new message of the fake SMS gateway. A click copies its code. */
export function IncomingSms() {
  const [sms, setSms] = useState<Sms | null>(null);

  useEffect(() => {
    let previousText: string | undefined;
    function showIfNew(latestSms: Sms | null) {
      if (previousText !== undefined && latestSms && latestSms.text !== previousText)
        setSms(latestSms);
      previousText = latestSms?.text ?? "";
    }
    const timer = setInterval(
      () => fetchLatestSms().then(showIfNew, () => setSms(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setSms(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [sms]);

  if (!sms) return null;
  return (
    <SystemBanner
      title="SMS · CEMRE"
      text={sms.text}
      onPress={() => {
        setSms(null);
        void navigator.clipboard.writeText(sms.code);
      }}
    />
  );
}
