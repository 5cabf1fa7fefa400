"""Starts gunicorn, the Celery worker and beat with production settings, and uses each once."""

import socket
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.deployment import Deployment, Service, create_temporary_database, get_redis_url

USER_TEXT = "Text that no log may contain"


def check_deployment(deployment: Deployment, worker: Service) -> None:
    client = deployment.start_session()
    client.get("/health").raise_for_status()
    client.post("/scenarios", json={"title": USER_TEXT}).raise_for_status()
    assert client.get("/sync").json()["records"]["scenarios"][0]["title"] == USER_TEXT
    assert client.get("/me", headers={"X-Forwarded-Proto": "http"}).status_code == 301

    draft_request = {"kind": "npc", "prompt": USER_TEXT, "tone": "dark", "language": "en"}
    assert client.post("/ai/draft", json=draft_request).json() == {"status": "failed"}
    worker.wait_for_log_text("generate_draft[")

    deployment.run_module("celery --app config call apps.trash.tasks.purge_trash")
    worker.wait_for_log_text("succeeded in")

    token = client.headers["Authorization"].removeprefix("Bearer ")
    for log_path in deployment.work_directory.glob("*.log"):
        log = log_path.read_text()
        assert token not in log, f"{log_path.name} contains the token."
        assert USER_TEXT not in log, f"{log_path.name} contains user text."


def main() -> None:
    with (
        TemporaryDirectory() as work_directory,
        create_temporary_database() as database_url,
        socket.socket() as refusing_socket,
    ):
        # No model server runs: the draft reaches the worker, and fails on this reserved port.
        refusing_socket.bind(("127.0.0.1", 0))
        deployment = Deployment(
            Path(work_directory),
            database_url,
            get_redis_url(),
            DRAFT_GENERATOR_URL=f"http://127.0.0.1:{refusing_socket.getsockname()[1]}/v1",
            DRAFT_GENERATOR_MODEL="smoke-check",
        )
        deployment.run_module("django check --deploy --fail-level WARNING")
        deployment.run_module("django migrate --verbosity 0")
        with (
            deployment.build_web_service(),
            deployment.build_beat_service(),
            deployment.build_worker_service(concurrency=1) as worker,
        ):
            check_deployment(deployment, worker)
    print("The smoke check passed.")


if __name__ == "__main__":
    main()
