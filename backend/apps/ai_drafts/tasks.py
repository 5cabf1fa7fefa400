import logging

from celery import shared_task

from apps.ai_drafts.generator import DraftGenerationError, create_draft_generator

logger = logging.getLogger(__name__)


# The worker logs a task's result at level INFO; resultrepr_maxsize keeps the draft out of that.
@shared_task(ignore_result=False, throws=(DraftGenerationError,), resultrepr_maxsize=1)
def generate_draft(kind: str, prompt: str, tone: str, language: str) -> object:
    try:
        return create_draft_generator().generate(kind, prompt, tone, language)
    except DraftGenerationError:
        raise
    except Exception as error:
        # Celery would log the error's message, which can quote the prompt.
        logger.exception("DraftGenerator.generate failed.")
        raise DraftGenerationError(f"DraftGenerator raised {type(error).__name__}") from error
