import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { nativeAdapters } from "./src/services/device/nativeAdapters";

registerRootComponent(() => createElement(App, { deviceAdapters: nativeAdapters }));
