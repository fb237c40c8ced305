import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_ENVIRONMENT } from './environment';

const PRINT_EMAILS_SCRIPT = `
import sys
from sqlalchemy import select
from turnout.database import open_session
from turnout.mail.models import PendingEmail

with open_session() as session:
    print(*session.scalars(select(PendingEmail.__table__.c.body).filter_by(recipient=sys.argv[1])))
`;

/** The code in the message queued for `recipient`. No worker runs in these tests, so the message stays in the queue. */
export async function readEmailedCode(recipient: string) {
  const poetryArguments = ['-C', 'server', 'run', 'python', '-c', PRINT_EMAILS_SCRIPT, recipient];
  const { stdout } = await promisify(execFile)('poetry', poetryArguments, { env: SERVER_ENVIRONMENT });
  const [code] = /\w{4}-\w{4}-\w{4}/.exec(stdout) ?? [];
  if (code === undefined) throw new Error(`No queued e-mail for ${recipient} contains a code`);
  return code;
}
