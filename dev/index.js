import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import App from "../app/App.jsx";
import { createFirebaseServices } from "../services/firebase/firebaseServices.js";
import DemoSignInButton from "./DemoSignInButton.jsx";
import { createEmulatorClients } from "./emulators.js";
import { createFakeMediaStore } from "./fakes/mediaStore.js";

// The phone's modules throw when they are evaluated in a browser, hence `require`.
const { createDeviceServices, createAuthPersistence } =
  Platform.OS === "web" ? require("./browser/browserServices.js") : require("./phoneServices.js");

const clients = createEmulatorClients({
  host: process.env.EXPO_PUBLIC_EMULATOR_HOST,
  persistence: createAuthPersistence(),
});
const baseServices = { ...createDeviceServices(), ...createFirebaseServices(clients) };
const services = {
  ...baseServices,
  mediaStore: createFakeMediaStore(baseServices),
  views: { ...baseServices.views, SignInFooter: DemoSignInButton },
};

registerRootComponent(() => createElement(App, { services }));
