import path from 'node:path';

const FRONTEND_DIRECTORY = path.resolve(__dirname, '../..');
const API_PORT = 8100;
const FAKE_API_PORT = 8101;
const PREVIEW_PORT = 8102;
const REDIS_DATABASE_NUMBER = 15;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql:///plotlantern',
);
databaseUrl.pathname += '_e2e';
const redisUrl = new URL(process.env.REDIS_URL ?? 'redis://localhost:6379');
redisUrl.pathname = `/${REDIS_DATABASE_NUMBER}`;

export const BACKEND_DIRECTORY = path.resolve(FRONTEND_DIRECTORY, '../backend');
export const BACKEND_ENV = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: redisUrl.href,
  // An empty value selects the fake DraftGenerator.
  DRAFT_GENERATOR_URL: '',
};

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const FAKE_API_URL = `http://localhost:${FAKE_API_PORT}`;

export const webServer = [
  {
    name: 'Django',
    command: [
      'create_database',
      'migrate',
      'flush --no-input',
      `runserver ${API_PORT} --noreload 2> e2e-django.log`,
    ]
      .map(command => `.venv/bin/python manage.py ${command}`)
      .join(' && '),
    cwd: BACKEND_DIRECTORY,
    env: BACKEND_ENV,
    url: `${API_URL}/health`,
  },
  {
    name: 'Celery',
    command:
      '.venv/bin/celery --quiet --app config worker --concurrency 4 2> e2e-celery.log',
    cwd: BACKEND_DIRECTORY,
    env: BACKEND_ENV,
  },
  {
    name: 'Fake',
    command: `node dev/fakeServer/server.js ${FAKE_API_PORT}`,
    cwd: FRONTEND_DIRECTORY,
    url: `${FAKE_API_URL}/health`,
  },
  {
    name: 'Preview',
    command: `node dev/preview/server.js --port ${PREVIEW_PORT} --api-base-url ${API_URL} --production`,
    cwd: FRONTEND_DIRECTORY,
    // The first request builds the bundle, which takes minutes with a cold cache.
    url: `${PREVIEW_URL}/bundle.js`,
    timeout: 600_000,
  },
];
