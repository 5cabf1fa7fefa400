from config.settings.base import *
from config.settings.base import build_database_settings, env

SECRET_KEY = "test-only"

DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL", default="postgresql:///plotlantern"))
}

REDIS_URL = env.str("REDIS_URL", default="redis://127.0.0.1:6379/1")
CELERY_BROKER_URL = REDIS_URL
CELERY_RESULT_BACKEND = REDIS_URL
CELERY_TASK_ALWAYS_EAGER = True

DRAFT_GENERATOR_CLASS = "tests.fakes.FakeDraftGenerator"
