/**
 * Serves the browser preview on localhost.
 *
 * Usage: node dev/preview/server.js --port PORT --api-base-url URL [--production]
 */
const path = require('node:path');
const {parseArgs} = require('node:util');
const express = require('express');
const Metro = require('metro');

const FRONTEND_DIRECTORY = path.resolve(__dirname, '../..');
const STATIC_DIRECTORIES = [
  'dev/preview/public',
  'assets',
  'node_modules/@react-native-vector-icons/fontawesome6',
];

const {values: options} = parseArgs({
  options: {
    port: {type: 'string'},
    'api-base-url': {type: 'string'},
    production: {type: 'boolean', default: false},
  },
});

const startPreviewServer = async () => {
  const metroConfig = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
  });
  const {middleware: metroMiddleware} =
    await Metro.createConnectMiddleware(metroConfig);

  const app = express();
  for (const directory of STATIC_DIRECTORIES) {
    app.use(express.static(path.join(FRONTEND_DIRECTORY, directory)));
  }
  app.get('/config.js', (request, response) => {
    const previewConfig = {apiBaseUrl: options['api-base-url']};
    response
      .type('js')
      .send(`window.previewConfig = ${JSON.stringify(previewConfig)};`);
  });
  app.get('/bundle.js', (request, response, next) => {
    request.url = `/dev/preview/index.bundle?platform=web&dev=${!options.production}&minify=false`;
    next();
  });
  app.use(metroMiddleware);
  app.listen(Number(options.port), 'localhost');
};

startPreviewServer();
