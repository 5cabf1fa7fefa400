"""Proposes the record type of a note from its directory, tags and front matter."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence

from apps.imports.notes.note import TYPE_KEYS, Note
from apps.imports.text import split_words
from apps.library.models import LibraryItemType

ADVENTURE_TYPE = "adventure"
NOTE_RECORD_TYPES = [ADVENTURE_TYPE, *LibraryItemType.values]
DEFAULT_TYPE = "handout"
INLINE_TAG = re.compile(r"(?<!\S)#([\w/-]+)")

# A singular keyword must be the whole name: the directory "Port City" may hold its inhabitants.
# Where several types match, the first one wins.
SINGULAR_KEYWORDS = {
    "npc": "npc, character, person, villain, nsc, Charakter, Figur, pnj, personaje, persona",
    "readAloud": "read aloud, readaloud, boxed text, Vorlesetext, Vorlesen, lectura, narración",
    "handout": "handout, letter, Spielhilfe, Brief, ayuda de juego, carta",
    "location": (
        "location, place, settlement, city, town, village, tavern, inn, shop, region, dungeon, "
        "poi, Ort, Schauplatz, Siedlung, Stadt, Dorf, Taverne, Gasthaus, "
        "lugar, localización, ubicación, asentamiento, ciudad, pueblo, taberna, posada"
    ),
    ADVENTURE_TYPE: "adventure, quest, one shot, oneshot, session, Queste, aventura, misión",
}
# A plural keyword may be part of a name, as in "Important NPCs".
PLURAL_KEYWORDS = {
    "npc": (
        "npcs, characters, people, villains, monsters, "
        "nscs, Charaktere, Figuren, Personen, Nichtspielercharaktere, pnjs, personajes, personas"
    ),
    "readAloud": "read alouds, read aloud texts, boxed texts, Vorlesetexte, lecturas, en voz alta",
    "handout": "handouts, letters, Spielhilfen, Briefe, ayudas, cartas",
    "location": (
        "locations, places, settlements, cities, towns, villages, taverns, inns, shops, regions, "
        "dungeons, points of interest, "
        "Orte, Schauplätze, Siedlungen, Städte, Dörfer, Tavernen, Gasthäuser, Regionen, "
        "lugares, localizaciones, ubicaciones, asentamientos, ciudades, pueblos, tabernas, posadas"
    ),
    ADVENTURE_TYPE: (
        "adventures, quests, one shots, oneshots, sessions, "
        "Abenteuer, Questen, Sitzungen, aventuras, misiones, sesiones"
    ),
}


def get_keyword_key(text: str) -> str:
    """Return the words of `text` without numbering, between spaces so that whole words match."""
    return f" {' '.join(word for word in split_words(text) if not word[0].isdigit())} "


def index_keywords(keywords_by_type: dict[str, str]) -> dict[str, set[str]]:
    return {
        record_type: set(map(get_keyword_key, keywords.split(",")))
        for record_type, keywords in keywords_by_type.items()
    }


SINGULAR_KEYS = index_keywords(SINGULAR_KEYWORDS)
PLURAL_KEYS = index_keywords(PLURAL_KEYWORDS)


def propose_types(notes: Sequence[Note]) -> list[str]:
    """Return a type for each note of a directory. A note without a hint follows the majority."""
    detected_types = [detect_type(note) for note in notes]
    type_counts = Counter(filter(None, detected_types))
    majority_type = type_counts.most_common(1)[0][0] if type_counts else DEFAULT_TYPE
    return [detected_type or majority_type for detected_type in detected_types]


def detect_type(note: Note) -> str | None:
    tags = note.tags + INLINE_TAG.findall(note.markdown)
    parent_names = [[name] for name in reversed(note.path.parent.parts)]
    hints_by_priority = [
        note.get_property_values(TYPE_KEYS),
        *parent_names[:1],
        [segment for tag in tags for segment in tag.split("/")],
        *parent_names[1:],
    ]
    return next(filter(None, map(match_type, hints_by_priority)), None)


def match_type(names: Iterable[str]) -> str | None:
    name_keys = set(map(get_keyword_key, names))
    for record_type, singular_keys in SINGULAR_KEYS.items():
        has_plural = any(key in name for key in PLURAL_KEYS[record_type] for name in name_keys)
        if has_plural or name_keys & singular_keys:
            return record_type
    return None
