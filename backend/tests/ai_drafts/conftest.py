from threading import Thread

import pytest

from tests.ai_drafts.model_server import ModelServer


@pytest.fixture
def model_server(settings):
    """Point the production generator at a loopback server."""
    with ModelServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.DRAFT_GENERATOR_CLASS = (
            "apps.ai_drafts.chat_completions.ChatCompletionsDraftGenerator"
        )
        settings.DRAFT_GENERATOR_URL = f"http://127.0.0.1:{server.server_port}/v1"
        settings.DRAFT_GENERATOR_MODEL = "test-model"
        settings.DRAFT_GENERATOR_API_KEY = ""
        yield server
        server.shutdown()
