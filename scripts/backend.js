const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const BACKEND_DIRECTORY = path.resolve(__dirname, '../backend');
const BACKEND_ENV = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
};
const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');

const exitWithMessage = message => {
  console.error(message);
  process.exit(1);
};

/** Runs the server's Python and returns whether it succeeded. */
const runPython = (args, stdio) => {
  if (!fs.existsSync(PYTHON_PATH)) {
    exitWithMessage(
      "The server's packages are not installed. With Python 3.11+ and Poetry 2.2+, run: poetry -C backend install",
    );
  }
  const env = {...process.env, ...BACKEND_ENV};
  return (
    spawnSync(PYTHON_PATH, args, {cwd: BACKEND_DIRECTORY, env, stdio})
      .status === 0
  );
};

/** Runs the server's Python with `args`, and exits when it fails. */
const runPythonOrExit = (...args) => {
  if (!runPython(args, 'inherit')) {
    process.exit(1);
  }
};

const runManageCommand = (...args) => runPythonOrExit('manage.py', ...args);

const prepareDatabase = () => {
  runManageCommand('create_database');
  runManageCommand('migrate', '--verbosity', '0');
};

const checkRedis = redisUrl => {
  const code =
    'import redis, sys; redis.from_url(sys.argv[1], socket_timeout=3).ping()';
  if (!runPython(['-c', code, redisUrl], 'ignore')) {
    exitWithMessage(
      `Redis does not answer at ${new URL(redisUrl).host}. Start it, or set REDIS_URL to a running server.`,
    );
  }
};

module.exports = {
  BACKEND_DIRECTORY,
  BACKEND_ENV,
  checkRedis,
  exitWithMessage,
  prepareDatabase,
  runManageCommand,
  runPythonOrExit,
};
