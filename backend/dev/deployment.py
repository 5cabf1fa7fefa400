"""Runs the production commands on loopback, for the smoke check and the benchmarks."""

import os
import secrets
import shlex
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Any, Self
from urllib.parse import urlsplit

import httpx
import psutil
import psycopg
from psycopg import sql

BACKEND_DIRECTORY = Path(__file__).resolve().parents[1]
STOP_TIMEOUT_SECONDS = 5


def find_free_port() -> int:
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return int(probe.getsockname()[1])


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/2")


def wait_until(condition: Callable[[], bool], description: str, timeout_seconds: int = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s for {description}.")
        time.sleep(0.1)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Create a database on the server that DATABASE_URL names, and yield its URL."""
    server_url = os.environ.get("DATABASE_URL", "postgresql:///plotlantern")
    database_name = f"plotlantern_temporary_{secrets.token_hex(4)}"
    identifier = sql.Identifier(database_name)
    with psycopg.connect(server_url, dbname="postgres", autocommit=True) as server:
        server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        try:
            url_parts = urlsplit(server_url)
            yield f"postgresql://{url_parts.netloc}/{database_name}?{url_parts.query}"
        finally:
            server.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(identifier))


class Service:
    """A child process that runs for the duration of a `with` block, with its output in a file."""

    def __init__(self, command: list[str], log_path: Path, ready_text: str, **options: Any) -> None:
        self.command = command
        self.log_path = log_path
        self.ready_text = ready_text
        self.options = options

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.stop()

    def start(self) -> None:
        with self.log_path.open("wb") as log_file:
            self.process = psutil.Popen(
                self.command, stdout=log_file, stderr=subprocess.STDOUT, **self.options
            )
        self.wait_for_log_text(self.ready_text)

    def stop(self) -> None:
        """Interrupt the process, and kill what remains of it and its children after a timeout."""
        if not self.process.is_running():
            return
        processes = self.list_processes()
        self.process.send_signal(signal.SIGINT)
        for process in psutil.wait_procs(processes, timeout=STOP_TIMEOUT_SECONDS)[1]:
            process.kill()

    def kill(self) -> None:
        processes = self.list_processes()
        for process in processes:
            with suppress(psutil.NoSuchProcess):  # A child can exit with its parent.
                process.kill()
        psutil.wait_procs(processes, timeout=STOP_TIMEOUT_SECONDS)

    def list_processes(self) -> list[psutil.Process]:
        return [self.process, *self.process.children(recursive=True)]

    def wait_for_log_text(self, text: str) -> None:
        def has_log_text() -> bool:
            log = self.log_path.read_text()
            if self.process.poll() is not None:
                raise RuntimeError(f"{' '.join(self.command)} exited:\n{log}")
            return text in log

        wait_until(has_log_text, f'"{text}" in {self.log_path.name}')


class Deployment:
    """The web, worker and beat commands of docs/deployment.md, with one environment."""

    def __init__(
        self, work_directory: Path, database_url: str, redis_url: str, **variables: str
    ) -> None:
        self.work_directory = work_directory
        self.address = f"127.0.0.1:{find_free_port()}"
        self.environment = os.environ | {
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": "127.0.0.1",
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
            "MALLOC_ARENA_MAX": "2",
            "PYTHONUNBUFFERED": "1",
            **variables,
        }

    def run_module(self, arguments: str) -> None:
        command = [sys.executable, "-m", *shlex.split(arguments)]
        subprocess.run(command, cwd=BACKEND_DIRECTORY, env=self.environment, check=True)

    def build_web_service(self) -> Service:
        return self._build_service("web", f"gunicorn --bind {self.address}", "Booting worker")

    def build_worker_service(self, concurrency: int) -> Service:
        arguments = f"celery --app config worker --loglevel info --concurrency {concurrency}"
        return self._build_service("worker", arguments, " ready.")

    def build_beat_service(self) -> Service:
        schedule_path = shlex.quote(str(self.work_directory / "beat-schedule"))
        arguments = f"celery --app config beat --loglevel info --schedule {schedule_path}"
        return self._build_service("beat", arguments, "beat: Starting")

    def build_client(self) -> httpx.Client:
        """Return a client without a token, whose requests look as if the TLS proxy sent them."""
        return httpx.Client(
            base_url=f"http://{self.address}",
            headers={"X-Forwarded-Proto": "https"},
            timeout=180,
            trust_env=False,
        )

    def start_session(self) -> httpx.Client:
        """Return a client that is signed in to a new profile."""
        client = self.build_client()
        response = client.post("/session/anonymous", json={"language": "en"}).raise_for_status()
        client.headers["Authorization"] = f"Bearer {response.json()['token']}"
        return client

    def _build_service(self, name: str, arguments: str, ready_text: str) -> Service:
        command = [sys.executable, "-m", *shlex.split(arguments)]
        log_path = self.work_directory / f"{name}.log"
        return Service(command, log_path, ready_text, cwd=BACKEND_DIRECTORY, env=self.environment)
