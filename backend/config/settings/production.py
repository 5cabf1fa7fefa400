"""The default settings. A missing environment variable stops the start with its name."""

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.base import LOGGING, build_cache_settings, build_database_settings, env

REQUIRED_VARIABLES = ("SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL")

if missing_names := [name for name in REQUIRED_VARIABLES if not env.str(name, default="")]:
    raise ImproperlyConfigured(f"Set the environment variables: {', '.join(missing_names)}.")

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}

REDIS_URL = env.str("REDIS_URL")
CACHES = {"default": build_cache_settings(REDIS_URL)}
CELERY_BROKER_URL = REDIS_URL
CELERY_RESULT_BACKEND = REDIS_URL

LOGGING["formatters"]["default"]["class"] = "apps.common.log_formatter.RedactingFormatter"

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
