export { createDeviceServices } from "../services/deviceServices.js";
export { createAuthPersistence } from "../services/firebase/authPersistence.js";
