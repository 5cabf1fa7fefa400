"""A client of the chat-completions protocol that llama.cpp, Ollama and vLLM serve."""

import re
from typing import Any

import httpx
import orjson
from django.conf import settings

from apps.ai_drafts.generator import DraftGenerationError
from apps.ai_drafts.prompts import OUTPUT_SCHEMAS, build_system_prompt

TEMPERATURE = 0.8
MAX_OUTPUT_TOKEN_COUNT = 4096
LEADING_THINK_BLOCK = re.compile(r"\A\s*<think>.*?</think>", re.DOTALL)


class ChatCompletionsDraftGenerator:
    def generate(self, kind: str, prompt: str, tone: str, language: str) -> object:
        response_body = post_completion(build_request_body(kind, prompt, tone, language))
        return parse_message_content(get_message_content(response_body))


def build_request_body(kind: str, prompt: str, tone: str, language: str) -> dict[str, Any]:
    return {
        "model": settings.DRAFT_GENERATOR_MODEL,
        "messages": [
            {"role": "system", "content": build_system_prompt(kind, tone, language)},
            {"role": "user", "content": prompt},
        ],
        "stream": False,
        "temperature": TEMPERATURE,
        "max_tokens": MAX_OUTPUT_TOKEN_COUNT,
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": kind, "strict": True, "schema": OUTPUT_SCHEMAS[kind]},
        },
    }


def post_completion(request_body: dict[str, Any]) -> bytes:
    api_key = settings.DRAFT_GENERATOR_API_KEY
    try:
        response = httpx.post(
            f"{settings.DRAFT_GENERATOR_URL.rstrip('/')}/chat/completions",
            json=request_body,
            headers={"Authorization": f"Bearer {api_key}"} if api_key else None,
            timeout=settings.DRAFT_TIMEOUT_SECONDS,
        )
    except httpx.RequestError as error:
        raise DraftGenerationError(
            f"Request to DRAFT_GENERATOR_URL failed with {type(error).__name__}"
        ) from error
    if not response.is_success:
        raise DraftGenerationError(f"DRAFT_GENERATOR_URL returned status {response.status_code}")
    return response.content


def get_message_content(response_body: bytes) -> str:
    match parse_json(response_body, "Response body"):
        case {"choices": [{"finish_reason": "length"}, *_]}:
            raise DraftGenerationError("Completion was truncated: finish_reason is length")
        case {"choices": [{"message": {"content": str(content)}}, *_]}:
            return content
        case _:
            raise DraftGenerationError("Response has no string at choices[0].message.content")


def parse_message_content(content: str) -> object:
    """Parse the JSON in content, which a model may put in a code fence or after its reasoning."""
    answer = LEADING_THINK_BLOCK.sub("", content).strip()
    return parse_json(answer.removeprefix("```json").strip("`"), "Message content")


def parse_json(text: str | bytes, source_name: str) -> object:
    try:
        return orjson.loads(text)
    except orjson.JSONDecodeError as error:
        raise DraftGenerationError(f"{source_name} is not valid JSON") from error
