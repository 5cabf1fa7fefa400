/**
 * Serves the in-memory fake, with the example content in the demo profile.
 *
 * Usage: node dev/fakeServer/server.js PORT
 */
const exampleDocument = require('../../src/examples/en.json');
const {token: demoToken} = require('../demoSession.json');
const createHttpApp = require('./createHttpApp');
const FakeApi = require('./FakeApi');

const fakeApi = new FakeApi();
const demoSession = fakeApi.createSession({language: 'en'}, demoToken);
demoSession.table.putDocument(exampleDocument);

createHttpApp(fakeApi).listen(Number(process.argv[2]));
