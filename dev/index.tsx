import "@expo/metro-runtime";
import "./preview.css";

import { registerRootComponent } from "expo";

import { App } from "../App";
import { browserAdapters } from "./adapters/browserAdapters";
import { emulateFontScale } from "./phone/emulateFontScale";
import { IncomingSms } from "./phone/IncomingSms";
import { NotificationTray } from "./phone/NotificationTray";
import { PhoneFrame } from "./phone/PhoneFrame";

const MAX_PHONE_WIDTH = 500;
// Banners cover the app bar, so an automated test sees them only if it asks.
const SHOWS_NOTIFICATIONS =
  !navigator.webdriver || Boolean(localStorage.getItem("showNotifications"));
const FONT_SCALE = Number(localStorage.getItem("fontScale") ?? 1);

if (FONT_SCALE !== 1) emulateFontScale(FONT_SCALE);

function Preview() {
  if (window.innerWidth > MAX_PHONE_WIDTH) return <PhoneFrame />;
  return (
    <>
      <App deviceAdapters={browserAdapters} />
      {SHOWS_NOTIFICATIONS && <NotificationTray />}
      {!navigator.webdriver && <IncomingSms />}
    </>
  );
}

registerRootComponent(Preview);
