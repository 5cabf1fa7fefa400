from apps.ai_drafts.models import AiRequest


def post_draft(client, **overrides):
    parameters = {
        "kind": "npc",
        "prompt": "A nervous bell-founder",
        "tone": "dark",
        "language": "en",
    }
    return client.post("/ai/draft", parameters | overrides)


def get_use_count(client):
    return client.get("/me").json()["aiUsesToday"]


def list_request_statuses():
    return list(AiRequest.objects.order_by("created_at").values_list("status", flat=True))


def assert_failed_without_counting(client, response):
    assert (response.status_code, response.json()) == (200, {"status": "failed"})
    assert list_request_statuses() == ["failed"]
    assert get_use_count(client) == 0
