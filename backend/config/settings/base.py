"""Settings that production, development and tests share."""

from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

from config.settings.drafts import *

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "corsheaders",
    "django_filters",
    "drf_spectacular",
    "rest_framework",
    "rest_framework.authtoken",
    "apps.common",
    "apps.profiles",
    "apps.records",
    "apps.library",
    "apps.campaigns",
    "apps.scenarios",
    "apps.links",
    "apps.sync",
    "apps.trash",
    "apps.exports",
    "apps.imports",
    "apps.pdf",
    "apps.ai_drafts",
    "apps.feedback",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False
AUTH_USER_MODEL = "profiles.Profile"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False


def build_database_settings(database_url: str) -> dict[str, Any]:
    """Return a pooled `DATABASES` entry that recovers from a PostgreSQL restart."""
    database: dict[str, Any] = env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database.setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=8),
        "timeout": 10,
    }
    return database


def build_cache_settings(redis_url: str) -> dict[str, Any]:
    """Return a `CACHES` entry whose timeouts keep an unresponsive Redis from stalling requests."""
    return {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": redis_url,
        "OPTIONS": {"socket_connect_timeout": 0.25, "socket_timeout": 0.25},
    }


# A Markdown import has one part per note. Temporary files would exhaust the file descriptors.
DATA_UPLOAD_MAX_NUMBER_FILES = 5_000
FILE_UPLOAD_MAX_MEMORY_SIZE = 21 * 1024 * 1024

# Changing this value expires every sync cursor. docs/deployment.md says when to change it.
SYNC_EPOCH: int = env.int("SYNC_EPOCH", default=1)

RATE_LIMITS: dict[str, str] = {
    "requests": env.str("RATE_LIMIT_REQUESTS", default="3000/minute"),
    "feedback": env.str("RATE_LIMIT_FEEDBACK", default="20/hour"),
    "files": env.str("RATE_LIMIT_FILES", default="120/hour"),
    "new_profiles": env.str("RATE_LIMIT_NEW_PROFILES", default="300/hour"),
    "address_drafts": env.str("RATE_LIMIT_ADDRESS_DRAFTS", default="300/day"),
    "server_drafts": env.str("RATE_LIMIT_SERVER_DRAFTS", default="5000/day"),
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["apps.profiles.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["apps.common.throttles.RequestThrottle"],
    "DEFAULT_PARSER_CLASSES": ["apps.common.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["apps.common.renderers.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "apps.common.renderers.JsonContentNegotiation",
    "DEFAULT_FILTER_BACKENDS": ["apps.common.filters.FilterBackend"],
    "DEFAULT_SCHEMA_CLASS": "apps.common.schema.ApiSchema",
    "EXCEPTION_HANDLER": "apps.common.exception_handler.handle_exception",
    # With 0, X-Forwarded-For is ignored. With N, only the entry of the outermost proxy is read.
    "NUM_PROXIES": env.int("TRUSTED_PROXY_COUNT", default=0),
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Plotlantern API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "apps.common.schema.require_record_fields",
    ],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "AdventureKind": "apps.campaigns.models.AdventureKind",
        "DraftKind": "apps.ai_drafts.choices.DraftKind",
        "DraftStatus": ["done", "failed"],
        "DraftTone": "apps.ai_drafts.choices.DraftTone",
        "EntityType": "apps.sync.record_types.ENTITY_TYPES",
        "LibraryItemType": "apps.library.models.LibraryItemType",
        "LinkTargetType": "apps.links.models.LinkTargetType",
        "NoteRecordType": "apps.imports.notes.record_types.NOTE_RECORD_TYPES",
        "SkipCode": "apps.imports.serializers.SKIP_CODES",
    },
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"celery": {"level": "INFO"}, "django.request": {"level": "ERROR"}},
}

CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "purge-trash": {"task": "apps.trash.tasks.purge_trash", "schedule": crontab(minute="0")},
}

CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_EXPOSE_HEADERS = ["Content-Disposition", "Retry-After"]
