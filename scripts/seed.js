/** Loads an export document into the demo profile. */
const path = require('node:path');
const {
  exitWithMessage,
  prepareDatabase,
  runManageCommand,
} = require('./backend');

const [filePath] = process.argv.slice(2);
if (!filePath) {
  exitWithMessage('Usage: npm run seed -- FILE');
}

prepareDatabase();
// INIT_CWD is the directory in which npm was started.
runManageCommand(
  'seed_demo_profile',
  path.resolve(process.env.INIT_CWD ?? '', filePath),
);
