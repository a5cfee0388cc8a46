import { registerRootComponent } from "expo";
import { createElement } from "react";

import App from "./app/App.jsx";
import { createDeviceServices } from "./services/deviceServices.js";
import { createAuthPersistence } from "./services/firebase/authPersistence.js";
import { readFirebaseConfig } from "./services/firebase/config.js";
import {
  createFirebaseClients,
  createFirebaseServices,
} from "./services/firebase/firebaseServices.js";

const clients = createFirebaseClients({
  config: readFirebaseConfig(),
  persistence: createAuthPersistence(),
});
const services = { ...createDeviceServices(), ...createFirebaseServices(clients) };

registerRootComponent(() => createElement(App, { services }));
