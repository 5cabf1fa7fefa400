"""Settings of AI drafts and of the Celery task that generates them."""

import environ

env = environ.Env()

DRAFT_GENERATOR_CLASS = "apps.ai_drafts.chat_completions.ChatCompletionsDraftGenerator"
DRAFT_GENERATOR_URL: str = env.str("DRAFT_GENERATOR_URL", default="")
DRAFT_GENERATOR_MODEL: str = env.str("DRAFT_GENERATOR_MODEL", default="")
DRAFT_GENERATOR_API_KEY: str = env.str("DRAFT_GENERATOR_API_KEY", default="")

# The app aborts after 60 seconds, and a draft that it never received must not be counted.
DRAFT_TIMEOUT_SECONDS: float = 57

# Per web process. Keep it below the thread count, so that other requests always find a thread.
DRAFT_MAX_WAITING_REQUESTS: int = env.int("DRAFT_MAX_WAITING_REQUESTS", default=20)

# A result that arrives after its request has ended is never read.
CELERY_RESULT_EXPIRES = 120

# An unreachable Redis fails a draft within seconds. Celery's defaults retry for much longer.
CELERY_REDIS_SOCKET_CONNECT_TIMEOUT = 2
CELERY_REDIS_SOCKET_TIMEOUT = 5
CELERY_RESULT_BACKEND_TRANSPORT_OPTIONS = {"retry_policy": {"max_retries": 1}}
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 5}
