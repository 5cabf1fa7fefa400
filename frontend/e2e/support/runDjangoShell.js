import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {BACKEND_DIRECTORY, BACKEND_ENV} from './servers';

/**
 * Runs Python `code` on the test database, with every model imported, and resolves to its
 * output. It is for state that the API neither exposes nor accepts.
 */
const runDjangoShell = async code => {
  const {stdout} = await promisify(execFile)(
    '.venv/bin/python',
    ['manage.py', 'shell', '--verbosity', '0', '--command', code],
    {cwd: BACKEND_DIRECTORY, env: {...process.env, ...BACKEND_ENV}},
  );
  return stdout.trim();
};

export default runDjangoShell;
