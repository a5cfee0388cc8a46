import { registerRootComponent } from "expo";
import memoizeOne from "memoize-one";
import { createElement } from "react";

import App from "./app/App.jsx";
import { createDeviceServices } from "./services/deviceServices.js";
import { createAuthPersistence } from "./services/firebase/authPersistence.js";
import { readFirebaseConfig } from "./services/firebase/config.js";
import {
  createFirebaseClients,
  createFirebaseServices,
} from "./services/firebase/firebaseServices.js";
import { createMediaStore } from "./services/mediaStore.js";

// Android also evaluates this file to redraw the widget, which must not start Firebase.
const getServices = memoizeOne(() => {
  const clients = createFirebaseClients({
    config: readFirebaseConfig(),
    persistence: createAuthPersistence(),
  });
  const baseServices = { ...createDeviceServices(), ...createFirebaseServices(clients) };
  return { ...baseServices, mediaStore: createMediaStore(baseServices) };
});

registerRootComponent(() => createElement(App, { services: getServices() }));
