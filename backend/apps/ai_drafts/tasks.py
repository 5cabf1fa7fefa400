from celery import shared_task

from apps.ai_drafts.generator import DraftGenerationError, create_draft_generator


# The worker logs a task's result at level INFO; resultrepr_maxsize keeps the draft out of that.
@shared_task(ignore_result=False, throws=(DraftGenerationError,), resultrepr_maxsize=1)
def generate_draft(kind: str, prompt: str, tone: str, language: str) -> object:
    return create_draft_generator().generate(kind, prompt, tone, language)
