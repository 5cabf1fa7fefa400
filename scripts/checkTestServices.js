/** Exits with a short message when the tests could not reach PostgreSQL or Redis. */
const {checkRedis, runManageCommand} = require('./backend');

runManageCommand('create_database');
checkRedis(process.env.REDIS_URL ?? 'redis://localhost:6379');
