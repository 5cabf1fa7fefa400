"""The column headers that are recognized, in English, German and Spanish."""

from apps.imports.text import split_words


def get_header_key(header: str) -> str:
    """Return `header` without case, accents and word separators."""
    return "".join(split_words(header))


def parse_header_keys(*header_lists: str) -> tuple[str, ...]:
    """Return the keys of comma-separated headers. Where one column is chosen, earlier ones win."""
    return tuple(get_header_key(header) for header in ",".join(header_lists).split(","))


NAME = parse_header_keys(
    "character name, role name, npc name, full name, name",
    "Charaktername, Rollenname, NSC-Name, Vollständiger Name",
    "nombre del personaje, nombre de personaje, nombre completo, nombre",
)
CHARACTER = parse_header_keys("character, npc", "Charakter, Figur, NSC", "personaje, PNJ")
ROLE = parse_header_keys("role", "Rolle", "rol, papel")
TITLE = parse_header_keys("title", "Titel, Bezeichnung", "título")
FIRST_NAME = parse_header_keys("first name, given name, forename", "Vorname", "nombre de pila")
LAST_NAME = parse_header_keys(
    "last name, surname, family name", "Nachname, Familienname", "apellido, apellidos"
)
FACTION = parse_header_keys(
    "faction, factions, group, groups, character group, team, clan, house",
    "Fraktion, Fraktionen, Gruppe, Gruppen, Haus",
    "facción, facciones, grupo, grupos, bando, casa",
)
DESCRIPTION = parse_header_keys(
    "description, summary", "Beschreibung, Zusammenfassung", "descripción, resumen"
)
BRIEF = parse_header_keys(
    "brief, presentation, teaser, concept, short description",
    "Kurzbeschreibung, Präsentation, Konzept, Steckbrief",
    "presentación, concepto, descripción breve",
)
GOALS = parse_header_keys(
    "goal, goals, objective, objectives", "Ziel, Ziele", "objetivo, objetivos, meta, metas"
)
SECRETS = parse_header_keys("secret, secrets", "Geheimnis, Geheimnisse", "secreto, secretos")
TEXT = parse_header_keys("text", "texto")
PLAYER_TEXT = parse_header_keys(
    "player text, player-facing text, character sheet",
    "Spielertext, Text für Spielende, Rollentext, Charakterbogen",
    "texto de la ficha, texto del jugador, texto para el jugador, ficha de personaje",
)
PLAYER_NAME = parse_header_keys(
    "player name, player, played by",
    "Spielername, Spieler, Spielerin, Gespielt von",
    "nombre del jugador, jugador, jugadora, intérprete",
)
NOTES = parse_header_keys(
    "notes, note, organizer notes, organiser notes, gm notes",
    "Notizen, Notiz, Orga-Notizen, SL-Notizen, Anmerkungen",
    "notas, nota, notas de organización, notas del máster",
)
SOURCE = parse_header_keys(
    "source, source role, from, character 1, character a, role 1, character or npc 1",
    "Quelle, Von, Rolle 1, Charakter 1",
    "origen, de, personaje 1, rol 1",
)
TARGET = parse_header_keys(
    "target, target role, to, character 2, character b, role 2, character or npc 2",
    "Ziel, Zu, An, Rolle 2, Charakter 2",
    "destino, a, hacia, para, personaje 2, rol 2",
)
RELATIONSHIP = parse_header_keys("relation, relationship", "Beziehung", "relación")
PLOT = parse_header_keys("plot, plot name, plot title", "Handlungsstrang", "trama")
PARTICIPANTS = parse_header_keys(
    "roles, characters, character ids, character names, cast, participants",
    "Rollen, Charaktere, Figuren, Beteiligte",
    "personajes, participantes, implicados",
)
LOCATION = parse_header_keys("location, place", "Ort, Schauplatz", "lugar, localización")
BODY = parse_header_keys("body, content", "Inhalt", "contenido, cuerpo")
TAGS = parse_header_keys("tags, keywords", "Schlagworte, Schlagwörter", "etiqueta, etiquetas")
ALIASES = parse_header_keys(
    "alias, aliases, nickname, nicknames", "Aliasse, Spitzname, Spitznamen", "apodo, apodos"
)
