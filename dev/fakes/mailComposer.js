/** Records messages. Set `hasAccount`, `canShareMessage` and `outcome` to act as another phone. */
export function createFakeMailComposer() {
  const mailComposer = {
    hasAccount: true,
    canShareMessage: true,
    outcome: "sent",
    composedMails: [],
    sharedMessages: [],
    isAvailable: async () => mailComposer.hasAccount,
    async composeMail(mail) {
      mailComposer.composedMails.push(mail);
      return mailComposer.outcome;
    },
    async shareMessage(message) {
      mailComposer.sharedMessages.push(message);
      return mailComposer.outcome;
    },
  };
  return mailComposer;
}
