import { ServiceError } from "../errors.js";
import { listPhoneNumbers } from "./phone.js";

/** Returns the URL that dials the first number of `phone`, or null if it has no number. */
export function buildCallUrl(phone) {
  const [number] = listPhoneNumbers(phone);
  return number ? `tel:${number}` : null;
}

export function buildEmailUrl(email) {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}

/** Opens `url`. A tablet may have no dialler, and a phone no mail app. */
export async function openContactUrl({ linking }, url) {
  try {
    await linking.openUrl(url);
  } catch (cause) {
    throw new ServiceError("contactAppMissing", { cause });
  }
}
