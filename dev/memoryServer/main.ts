import { parseArgs } from 'node:util';

import { createMemoryServer } from './createMemoryServer';

const DEFAULT_PORT = 5050;

const { values } = parseArgs({
  options: {
    delay: { type: 'string', default: '0' },
    fail: { type: 'boolean' },
    forbid: { type: 'boolean' },
  },
});
if (!/^\d+$/.test(values.delay)) {
  throw new Error(`--delay=${values.delay} is not a whole number of milliseconds`);
}

const port = Number(process.env.PORT ?? DEFAULT_PORT);
const server = createMemoryServer({
  delayMs: Number(values.delay),
  shouldFail: values.fail,
  shouldForbid: values.forbid,
});
server.listen(port, () => console.log(`In-memory sync server: http://localhost:${port}`));
