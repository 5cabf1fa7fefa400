"""One record of every type, created through the API."""

import json
import re

UUID_PATTERN = re.compile(r"[0-9a-f]{8}-[0-9a-f-]{27}")
TIMESTAMP_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT[\d:.]+Z")

ENTITY_TYPES = [
    "campaigns",
    "adventures",
    "scenarios",
    "factions",
    "roles",
    "libraryItems",
    "links",
    "relationships",
    "plots",
    "plotParts",
    "scheduleEntries",
]

# Entity type, field, entity type of the target.
REFERENCES = [
    ("campaigns", "adventureOrder", "adventures"),
    ("adventures", "campaignId", "campaigns"),
    ("factions", "scenarioId", "scenarios"),
    ("roles", "scenarioId", "scenarios"),
    ("roles", "factionId", "factions"),
    ("roles", "additionalFactionIds", "factions"),
    ("links", "itemId", "libraryItems"),
    ("links", "targetId", "scenarios"),
    ("relationships", "scenarioId", "scenarios"),
    ("relationships", "sourceRoleId", "roles"),
    ("relationships", "targetRoleId", "roles"),
    ("relationships", "targetNpcId", "libraryItems"),
    ("plots", "scenarioId", "scenarios"),
    ("plotParts", "plotId", "plots"),
    ("plotParts", "roleId", "roles"),
    ("scheduleEntries", "scenarioId", "scenarios"),
    ("scheduleEntries", "plotId", "plots"),
]


def create_sample_records(client):
    """Return the current state of each created record by its entity type."""
    records = {}

    def create(entity_type, **values):
        records[entity_type] = client.create_record(entity_type, **values)
        return records[entity_type]["id"]

    campaign_id = create("campaigns", title="The Drowned Crown", description="Größe: «big» 🐉")
    scenes = [{"title": "Arrival", "body": 'A "quoted"\nline \\ here'}]
    create("adventures", title="Low Water", campaignId=campaign_id, scenes=scenes)
    scenario_id = create("scenarios", title="Border Feud", playerCount=16)
    faction_id = create("factions", scenarioId=scenario_id, name="River Clan", isSecret=True)
    role_id = create(
        "roles", scenarioId=scenario_id, factionId=faction_id, name="Edda", playerName="Kim"
    )
    item_id = create("libraryItems", type="npc", title="Mara", tags=["a,b"], aliases=["Voss"])
    create("links", itemId=item_id, targetType="scenario", targetId=scenario_id)
    create("relationships", scenarioId=scenario_id, sourceRoleId=role_id, targetNpcId=item_id)
    plot_id = create("plots", scenarioId=scenario_id, title="The Vote")
    create("plotParts", plotId=plot_id, roleId=role_id, playerText="You count the votes.")
    create(
        "scheduleEntries",
        scenarioId=scenario_id,
        title="Feast",
        startOffsetMinutes=90,
        plotId=plot_id,
    )
    return records | {"campaigns": client.read_record("campaigns", records["campaigns"])}


def describe_content(collections):
    """Blank the timestamps and number the ids by first appearance, so that copies are equal."""
    id_numbers = {}
    text = UUID_PATTERN.sub(
        lambda match: str(id_numbers.setdefault(match[0], len(id_numbers))), json.dumps(collections)
    )
    return json.loads(TIMESTAMP_PATTERN.sub("", text))
