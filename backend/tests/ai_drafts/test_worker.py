"""The draft task on the Redis at REDIS_URL, with a prefork worker in another process."""

import os
import subprocess
import sys
import uuid
from types import SimpleNamespace

import pytest
from celery import Celery
from redis import Redis

from apps.ai_drafts import services
from tests.ai_drafts.helpers import assert_failed_without_counting, post_draft


@pytest.fixture(scope="module")
def worker(tmp_path_factory):
    queue_name = f"test-{uuid.uuid4()}"
    log_path = tmp_path_factory.mktemp("worker") / "worker.log"
    command = [sys.executable, "-m", "celery", "--app=config", "worker", "--concurrency=1"]
    options = [f"--queues={queue_name}", "--loglevel=INFO"]
    environment = os.environ | {"DJANGO_SETTINGS_MODULE": "tests.settings"}
    with (
        log_path.open("w") as log_file,
        subprocess.Popen([*command, *options], env=environment, stderr=log_file) as process,
    ):
        yield SimpleNamespace(queue_name=queue_name, log_path=log_path)
        process.terminate()


@pytest.fixture
def route_tasks(settings, monkeypatch):
    """Send draft tasks to a queue instead of running them eagerly."""

    def configure_queue(queue_name, redis_url=settings.REDIS_URL):
        settings.CELERY_TASK_ALWAYS_EAGER = False
        settings.CELERY_TASK_DEFAULT_QUEUE = queue_name
        settings.CELERY_BROKER_URL = settings.CELERY_RESULT_BACKEND = redis_url
        app = Celery(set_as_current=False)
        app.config_from_object("django.conf:settings", namespace="CELERY")
        monkeypatch.setattr(services, "generate_draft", app.tasks[services.generate_draft.name])

    return configure_queue


def test_worker_returns_the_draft(api_client, worker, route_tasks):
    route_tasks(worker.queue_name)

    response = post_draft(api_client, language="de")

    assert response.json()["draft"]["title"] == "Osric Tamm, Glockengießer"


def test_error_in_the_worker_fails_the_draft(api_client, worker, route_tasks):
    route_tasks(worker.queue_name)

    assert_failed_without_counting(api_client, post_draft(api_client, prompt="A smith [fail]"))


def test_worker_log_holds_neither_prompt_nor_draft(api_client, worker, route_tasks):
    route_tasks(worker.queue_name)
    post_draft(api_client, prompt="A nervous smith")
    # The worker logs a result after it has stored it, and before it starts the next task.
    post_draft(api_client, prompt="A nervous smith [fail]")

    log_text = worker.log_path.read_text()

    assert "succeeded" in log_text
    assert "nervous" not in log_text
    assert "Osric" not in log_text


def test_deadline_frees_the_worker_for_the_next_draft(api_client, worker, route_tasks, settings):
    route_tasks(worker.queue_name)
    settings.DRAFT_TIMEOUT_SECONDS = 1
    assert_failed_without_counting(api_client, post_draft(api_client, prompt="A smith [delay:70]"))

    settings.DRAFT_TIMEOUT_SECONDS = 30

    assert post_draft(api_client).json()["status"] == "done"


def test_draft_fails_without_a_worker(api_client, route_tasks, settings):
    route_tasks("test-without-worker")
    settings.DRAFT_TIMEOUT_SECONDS = 0.5

    response = post_draft(api_client)
    Redis.from_url(settings.REDIS_URL).delete("test-without-worker")

    assert_failed_without_counting(api_client, response)


def test_draft_fails_without_redis(api_client, route_tasks, closed_port):
    route_tasks("test-without-redis", f"redis://127.0.0.1:{closed_port}")

    assert_failed_without_counting(api_client, post_draft(api_client))
