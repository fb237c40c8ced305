import { spawnSync } from 'node:child_process';

import { API_COMMAND, SERVER_ENVIRONMENT } from './environment';

process.exitCode = spawnSync(API_COMMAND, { env: SERVER_ENVIRONMENT, shell: true, stdio: 'inherit' }).status ?? 1;
