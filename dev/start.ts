import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import concurrently from 'concurrently';

import { createServerEnvironment } from './server-environment';

const DATA_DIRECTORY = 'dev/.data';
const POETRY_RUN = 'poetry -C server run';

const {
  TURNOUT_API_PORT: apiPort = '8000',
  TURNOUT_PREVIEW_PORT: previewPort = '5173',
  RCT_METRO_PORT: metroPort = '8081',
} = process.env;

const packageCheck = spawnSync(`${POETRY_RUN} python -c "import sqlalchemy"`, { shell: true, stdio: 'ignore' });
if (packageCheck.status !== 0) {
  console.error("The server's packages are missing. Install Poetry 2, then run: poetry -C server install");
  process.exit(1);
}

const env = createServerEnvironment(DATA_DIRECTORY);
mkdirSync(DATA_DIRECTORY, { recursive: true });

const preparation = spawnSync(`${POETRY_RUN} python ../dev/server/prepare_database.py --with-activity`, {
  env,
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

console.log(`
Preview      http://localhost:${previewPort}
API          http://localhost:${apiPort}
Back office  http://localhost:${apiPort}/admin
Metro        http://localhost:${metroPort}
E-mail       printed here and saved in ${DATA_DIRECTORY}/mail
`);

const commands = {
  api: `${POETRY_RUN} uvicorn turnout.main:create_app --factory --port ${apiPort} --reload --reload-dir turnout`,
  worker: `${POETRY_RUN} celery --quiet --app turnout.worker worker --beat --concurrency 1 --schedule ../${DATA_DIRECTORY}/celerybeat-schedule`,
  mail: `${POETRY_RUN} python ../dev/server/run_mailbox.py ../${DATA_DIRECTORY}/mail`,
  metro: `react-native start --port ${metroPort} --no-interactive`,
  preview: `vite --port ${previewPort}`,
};

const { result } = concurrently(
  Object.entries(commands).map(([name, command]) => ({ name, command, env })),
  { prefix: 'name', prefixColors: ['auto'], padPrefix: true, killOthersOn: ['failure', 'success'] },
);
result.catch(() => {
  process.exitCode = 1;
});
