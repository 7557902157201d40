import "@expo/metro-runtime";
import "./preview.css";

import { registerRootComponent } from "expo";

import { App } from "../App";
import { browserAdapters } from "./adapters/browserAdapters";
import { IncomingSms } from "./phone/IncomingSms";
import { PhoneFrame } from "./phone/PhoneFrame";

const MAX_PHONE_WIDTH = 500;

function Preview() {
  if (window.innerWidth > MAX_PHONE_WIDTH) return <PhoneFrame />;
  return (
    <>
      <App deviceAdapters={browserAdapters} />
      {!navigator.webdriver && <IncomingSms />}
    </>
  );
}

registerRootComponent(Preview);
