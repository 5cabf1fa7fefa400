const cors = require('cors');
const express = require('express');
const parseRequest = require('./parseRequest');

/** Returns an Express app that serves `fakeApi` over HTTP. */
const createHttpApp = fakeApi =>
  express().use(cors(), express.json({limit: '5mb'}), (request, response) => {
    const {status, body} = fakeApi.handleRequest(
      parseRequest({
        method: request.method,
        url: request.url,
        authorization: request.headers.authorization,
        body: request.body,
      }),
    );
    response.status(status).json(body);
  });

module.exports = createHttpApp;
