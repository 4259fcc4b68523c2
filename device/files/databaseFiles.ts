/** Only a browser has anything to mend. */
export const mendDatabaseFiles = async (): Promise<void> => undefined
