/** The device accepted the connection, but has no serial service that the app can read from. */
export class UnsupportedReaderError extends Error {
  constructor(bleId: string) {
    super(`Device ${bleId} has no notifying characteristic in a supported service.`);
    this.name = 'UnsupportedReaderError';
  }
}
