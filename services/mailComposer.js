import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { Platform, Share } from "react-native";

const IS_IOS = Platform.OS === "ios";

/** `composeMail` and `shareMessage` resolve to "sent", "cancelled" or "unknown". */
export const mailComposer = {
  isAvailable: isAvailableAsync,

  async composeMail({ recipients, subject, body, attachments }) {
    const { status } = await composeAsync({ recipients, subject, body, attachments });
    // Android reports "sent" whatever the user did, and a saved draft may be sent later.
    return IS_IOS && ["sent", "cancelled"].includes(status) ? status : "unknown";
  },

  /** Only the iOS share sheet takes a text and a file together. */
  canShareMessage: IS_IOS,

  async shareMessage({ subject, body, uri }) {
    const { action } = await Share.share({ message: body, url: uri }, { subject });
    return action === Share.sharedAction ? "sent" : "cancelled";
  },
};
