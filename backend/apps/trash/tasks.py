from celery import shared_task

from apps.trash.services import purge_expired_deletions


@shared_task(ignore_result=True)
def purge_trash() -> None:
    purge_expired_deletions()
