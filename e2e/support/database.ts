import { execFileSync } from 'node:child_process';

import { DATABASE_NAME } from './environment';

/** Returns every row of the test server's database as text. */
export function dumpDatabase() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = DATABASE_NAME;
  const query = "SELECT schema_to_xml('public', true, false, '')";
  return execFileSync('psql', ['--no-align', '--command', query, url.href], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
