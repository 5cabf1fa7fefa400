"""Development settings. They need no environment variable."""

from config.settings.base import *
from config.settings.base import INSTALLED_APPS, RATE_LIMITS, build_database_settings, env

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]

SECRET_KEY = "development-only"
# A phone or an emulator reaches the server under any address of this machine.
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True

DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL", default="postgresql:///plotlantern"))
}

REDIS_URL = env.str("REDIS_URL", default="")
CELERY_BROKER_URL = REDIS_URL or "memory://"
CELERY_RESULT_BACKEND = REDIS_URL or "cache+memory://"
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL

# Every end-to-end test creates a profile from the same address.
RATE_LIMITS["new_profiles"] = "100000/hour"
RATE_LIMITS["address_drafts"] = "100000/day"
RATE_LIMITS["server_drafts"] = "100000/day"

if not env.str("DRAFT_GENERATOR_URL", default=""):
    DRAFT_GENERATOR_CLASS = "tests.fakes.FakeDraftGenerator"
