/** The icon and tone of each `syncState`. */
export const SYNC_APPEARANCES = {
  upToDate: { icon: "check" },
  offline: { icon: "cloud-off" },
  interrupted: { icon: "alert-circle", tone: "amber" },
  pending: { icon: "upload-cloud", tone: "amber" },
  failed: { icon: "alert-triangle", tone: "red" },
};
