/** Each prompt takes its outcome from the front of `queuedOutcomes`, and succeeds without one. */
export function createFakeBiometrics() {
  const biometrics = {
    queuedOutcomes: [],
    promptCount: 0,
    isSnapshotHidden: false,
    isAvailable: async () => true,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.queuedOutcomes.shift() ?? true;
    },
    async setSnapshotHidden(isHidden) {
      biometrics.isSnapshotHidden = isHidden;
    },
  };
  return biometrics;
}
