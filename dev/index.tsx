import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createBrowserDevice } from "./browser/browser-device";
import { emulatePhoneFocus } from "./browser/emulate-phone-focus";
import { Preview } from "./preview/preview";

emulatePhoneFocus();
const device = createBrowserDevice();

registerRootComponent(() => <Preview device={device} />);
