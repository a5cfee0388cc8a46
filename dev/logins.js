// These accounts exist only in the Auth emulator.
const password = "alidade-demo";

/** A year of business. */
export const DEMO_LOGIN = { email: "demo@alidade.test", password };

/** Business Setup completed, and nothing else. */
export const EMPTY_LOGIN = { email: "empty@alidade.test", password };

/** Signed up, before Business Setup. */
export const NEW_LOGIN = { email: "new@alidade.test", password };
