/**
 * Returns the scheduled handler that exports the whole database to the bucket `bucketName`. It
 * waits for the export, so that a failed backup is a failed run.
 */
export function createExportBackupHandler({ createAdminClient, bucketName, clock }) {
  return async () => {
    if (!bucketName) throw new Error("Missing environment variable: BACKUP_BUCKET");
    const client = createAdminClient();
    try {
      const [operation] = await client.exportDocuments({
        name: client.databasePath(await client.getProjectId(), "(default)"),
        outputUriPrefix: `gs://${bucketName}/${clock.getNow().toISOString()}`,
      });
      await operation.promise();
    } finally {
      await client.close();
    }
  };
}
