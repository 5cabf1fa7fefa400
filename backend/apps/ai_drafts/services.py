import logging
from threading import BoundedSemaphore
from typing import Any

from django.conf import settings

from apps.ai_drafts.choices import RequestStatus
from apps.ai_drafts.generator import DraftGenerationError
from apps.ai_drafts.models import AiRequest
from apps.ai_drafts.quota import complete_request
from apps.ai_drafts.serializers import DRAFT_SERIALIZERS
from apps.ai_drafts.tasks import generate_draft
from apps.common.database import release_connection

logger = logging.getLogger(__name__)

HARD_TIME_LIMIT_MARGIN_SECONDS = 5

waiting_request_semaphore = BoundedSemaphore(settings.DRAFT_MAX_WAITING_REQUESTS)


def process_request(ai_request: AiRequest) -> dict[str, Any]:
    """Generate the draft of a pending request, and return `{status, draft?}`."""
    try:
        draft = validate_draft(ai_request.kind, wait_for_generator(ai_request))
    except DraftGenerationError as error:
        logger.warning("AiRequest %s failed: %s", ai_request.id, error)
        draft = None
    status = complete_request(ai_request, has_draft=draft is not None)
    if status == RequestStatus.DONE:
        return {"status": status, "draft": draft}
    return {"status": status}


def wait_for_generator(ai_request: AiRequest) -> object:
    """Wait without using up the threads or database connections that other requests need."""
    release_connection()
    if not waiting_request_semaphore.acquire(blocking=False):
        raise DraftGenerationError("DRAFT_MAX_WAITING_REQUESTS requests are already waiting")
    try:
        return run_generator_task(ai_request)
    except Exception as error:
        # Errors of the task, the broker and the result backend have no narrower base class.
        raise DraftGenerationError(f"generate_draft ended with {error!r}") from error
    finally:
        waiting_request_semaphore.release()


def run_generator_task(ai_request: AiRequest) -> object:
    timeout_seconds = ai_request.get_seconds_to_deadline()
    arguments = (ai_request.kind, ai_request.prompt, ai_request.tone, ai_request.language)
    options: dict[str, Any] = {
        "argsrepr": "(redacted)",  # Keeps the prompt out of the worker's log.
        "expires": timeout_seconds,
        "soft_time_limit": timeout_seconds,
        "time_limit": timeout_seconds + HARD_TIME_LIMIT_MARGIN_SECONDS,
    }
    result = generate_draft.apply_async(arguments, **options)
    # Celery's guard against waiting inside a task is process-wide, so an eager task in another
    # thread would trigger it.
    return result.get(ai_request.get_seconds_to_deadline(), disable_sync_subtasks=False)


def validate_draft(kind: str, output: object) -> dict[str, Any]:
    serializer = DRAFT_SERIALIZERS[kind](data=output)
    if not serializer.is_valid():
        raise DraftGenerationError(f"Output has invalid fields: {', '.join(serializer.errors)}")
    return dict(serializer.validated_data)
