/** Starts the server, Metro and the browser preview. With --fake, the server is the in-memory fake. */
const {once} = require('node:events');
const net = require('node:net');
const path = require('node:path');
const {concurrently} = require('concurrently');
const waitOn = require('wait-on');
const {token: demoToken} = require('../frontend/dev/demoSession.json');
const {
  BACKEND_DIRECTORY,
  BACKEND_ENV,
  checkRedis,
  exitWithMessage,
  prepareDatabase,
  runManageCommand,
} = require('./backend');

const FRONTEND_DIRECTORY = path.resolve(__dirname, '../frontend');
const API_PORT = 8000;
const PREVIEW_PORT = 8080;
const METRO_PORT = 8081;
const PORTS = [API_PORT, PREVIEW_PORT, METRO_PORT];
const API_URL = `http://localhost:${API_PORT}`;

const METRO = {
  name: 'metro',
  command: `node_modules/.bin/react-native start --port ${METRO_PORT} --no-interactive`,
};
const PREVIEW = {
  name: 'preview',
  command: `node dev/preview/server.js --port ${PREVIEW_PORT} --api-base-url ${API_URL}`,
};
const FAKE = {
  name: 'fake',
  command: `node dev/fakeServer/server.js ${API_PORT}`,
};
const DJANGO = {
  name: 'django',
  // It listens on every interface, so that a phone on the same network can reach it.
  command: `.venv/bin/python manage.py runserver 0.0.0.0:${API_PORT}`,
  cwd: BACKEND_DIRECTORY,
  env: BACKEND_ENV,
};
const WORKER = {
  ...DJANGO,
  name: 'worker',
  command: '.venv/bin/celery --quiet --app config worker --concurrency 4',
};

const {DRAFT_GENERATOR_MODEL, DRAFT_GENERATOR_URL, REDIS_URL} = process.env;
const isFake = process.argv.includes('--fake');

const checkPortIsFree = async port => {
  const server = net.createServer().listen(port);
  await once(server, 'listening').catch(() =>
    exitWithMessage(
      `Port ${port} is in use. Stop the process that listens on it (lsof -i :${port}).`,
    ),
  );
  await once(server.close(), 'close');
};

const prepareBackendCommands = () => {
  prepareDatabase();
  runManageCommand('seed_demo_profile');
  if (!REDIS_URL) {
    return [DJANGO];
  }
  checkRedis(REDIS_URL);
  return [DJANGO, WORKER];
};

const printSummary = () => {
  const draftGenerator =
    DRAFT_GENERATOR_URL && !isFake
      ? `model ${DRAFT_GENERATOR_MODEL} at ${DRAFT_GENERATOR_URL}`
      : 'canned examples (for a real model, see docs/ai-generator.md)';
  console.log(`
Plotlantern is running. Ctrl-C stops it.

  Browser preview     http://localhost:${PREVIEW_PORT} (the first load builds the bundle)
  With demo content   http://localhost:${PREVIEW_PORT}/?demo
  Server              ${API_URL} (${isFake ? 'in-memory fake' : 'Django'})
  Metro for phones    http://localhost:${METRO_PORT}
  Demo recovery code  ${demoToken}
  AI drafts           ${draftGenerator}
`);
};

const startProcesses = async () => {
  await Promise.all(PORTS.map(checkPortIsFree));
  const serverCommands = isFake ? [FAKE] : prepareBackendCommands();
  // The processes are independent, so that the app can be tried with the server stopped.
  const {result} = concurrently([...serverCommands, METRO, PREVIEW], {
    cwd: FRONTEND_DIRECTORY,
    prefixColors: ['auto'],
  });
  // concurrently has already reported which command failed.
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await waitOn({resources: PORTS.map(port => `tcp:${port}`)});
  printSummary();
};

startProcesses();
