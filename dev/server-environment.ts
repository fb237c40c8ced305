import { resolve } from 'node:path';

export const DEFAULT_DATABASE_URL = 'postgresql://localhost/turnout_dev';

/** The server's settings for development. A variable that is already set takes precedence. */
export function createServerEnvironment(dataDirectory: string): Record<string, string | undefined> {
  return {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    SECRET_KEY: 'development-only-secret-key-never-deploy',
    LOG_FORMAT: 'console',
    BACKUP_DIRECTORY: resolve(dataDirectory, 'backups'),
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: '8025',
    MAIL_SECURITY: 'none',
    MAIL_FROM: 'turnout@example.com',
    PYTHONUNBUFFERED: '1',
    ...process.env,
  };
}
