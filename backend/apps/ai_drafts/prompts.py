"""The system prompt and the JSON Schema for each kind of draft.

Each prompt describes its fields, because llama.cpp does not show the schema to the model. The
schemas have no minLength or maxLength, because vLLM then rules out line breaks and quotes.
"""

from typing import Any

from apps.ai_drafts.choices import DraftKind, DraftTone

SYSTEM_PROMPT_TEMPLATE = """\
You help a game master prepare a tabletop or live-action roleplaying game. Write a first draft \
that can be played as it stands: concrete names, motives and details, short paragraphs, and no \
rules of a particular game system. Never decide what the player characters do or feel. The user \
message describes what is needed; keep every name and fact that it gives.

{kind_instructions}

Tone: {tone_instructions}
Language: write every value, including bold labels and tags, in {language_instructions}, \
whatever the language of the user message. Keep the JSON keys in English.
Reply with the JSON object only."""

KIND_INSTRUCTIONS: dict[str, str] = {
    DraftKind.ADVENTURE: """\
Write an adventure for one session, as a JSON object with these keys:
- "title": at most eight words, plain text.
- "summary": two to four sentences: the hook that draws the characters in, and what is really \
going on.
- "scenes": three to six objects in playing order, the last of them the climax. Each has a \
"title" (at most six words, plain text, no number) and a "body" of 60 to 120 words in Markdown. \
A body starts with a block quote ("> ") to read aloud to the players. After a blank line it says \
who is present and what they want. It ends with a line that has a bold label meaning "Choice" \
and gives a decision with a consequence for each option.""",
    DraftKind.NPC: """\
Write a non-player character, as a JSON object with these keys:
- "title": the character's name, plain text.
- "body": 80 to 150 words in Markdown. Start with one or two sentences on who they are. Then \
write four lines with bold labels meaning "Look", "Voice" (a way of speaking that the game \
master can act, with a sample line), "Wants" (something that the player characters can help or \
hinder) and "Secret".
- "tags": two to four lowercase words.""",
    DraftKind.LOCATION: """\
Write a location, as a JSON object with these keys:
- "title": the name of the location, plain text.
- "body": 100 to 180 words in Markdown. Start with a block quote ("> ") to read aloud, with what \
the characters see, hear and smell. After a blank line, under a bold label meaning "Features", \
list three things to examine or use. End with a line that has a bold label meaning \
"Complication" and says what goes wrong here.
- "tags": two to four lowercase words.""",
}

TONE_INSTRUCTIONS: dict[str, str] = {
    DraftTone.NEUTRAL: "neutral. Plain and grounded, so that it fits any table.",
    DraftTone.HEROIC: "heroic. High stakes, courage and a real chance to win.",
    DraftTone.DARK: "dark. Dread, hard choices and a price for every victory, without gore.",
    DraftTone.MYSTERIOUS: "mysterious. Odd details and fair clues that point to a hidden truth.",
    DraftTone.HUMOROUS: "humorous. Absurd situations that everyone involved takes seriously.",
}

LANGUAGE_INSTRUCTIONS = {
    "en": "English",
    "de": 'German (address the players as "ihr"; say "Spielleitung" and "NSC")',
    "es": 'Spanish (address the players as "vosotros"; say "PNJ")',
}


def build_object_schema(**properties: dict[str, Any]) -> dict[str, Any]:
    """Return a schema in the form that strict mode needs: all keys required, no others."""
    return {
        "type": "object",
        "properties": properties,
        "required": list(properties),
        "additionalProperties": False,
    }


STRING_SCHEMA = {"type": "string"}
SCENE_SCHEMA = build_object_schema(title=STRING_SCHEMA, body=STRING_SCHEMA)
ADVENTURE_SCHEMA = build_object_schema(
    title=STRING_SCHEMA, summary=STRING_SCHEMA, scenes={"type": "array", "items": SCENE_SCHEMA}
)
LIBRARY_ITEM_SCHEMA = build_object_schema(
    title=STRING_SCHEMA, body=STRING_SCHEMA, tags={"type": "array", "items": STRING_SCHEMA}
)

OUTPUT_SCHEMAS: dict[str, dict[str, Any]] = {
    DraftKind.ADVENTURE: ADVENTURE_SCHEMA,
    DraftKind.NPC: LIBRARY_ITEM_SCHEMA,
    DraftKind.LOCATION: LIBRARY_ITEM_SCHEMA,
}


def build_system_prompt(kind: str, tone: str, language: str) -> str:
    return SYSTEM_PROMPT_TEMPLATE.format(
        kind_instructions=KIND_INSTRUCTIONS[kind],
        tone_instructions=TONE_INSTRUCTIONS[tone],
        language_instructions=LANGUAGE_INSTRUCTIONS[language],
    )
