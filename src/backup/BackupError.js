/** code is 'notBackup', 'cannotOpen', 'newerVersion' or 'tooLarge'. */
export class BackupError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
  }
}
