import type { Logger } from '../ports/system';

export const consoleLogger: Logger = {
  logError(message, cause = '') {
    console.error(message, cause);
  },
};
