from dataclasses import replace
from uuid import UUID

from apps.imports.errors import SkipCode, SkippedEntryError
from apps.imports.plan import Change, validate_lengths
from apps.imports.spreadsheets.importers.base import CharacterIndex, ImportScope, RowImporter
from apps.imports.spreadsheets.mapped_row import MappedRow
from apps.imports.spreadsheets.sections import append_text
from apps.library.models import LibraryItem
from apps.scenarios.models import Relationship, Role
from apps.scenarios.serializers import RelationshipSerializer


class RelationshipImporter(RowImporter):
    def __init__(self, scope: ImportScope) -> None:
        super().__init__(scope)
        self.serializer = RelationshipSerializer(partial=True)
        self.characters = CharacterIndex(scope)
        self.relationships_by_pair = {
            (stored.source_role_id, stored.target_role_id or stored.target_npc_id): stored
            for stored in scope.filter_scenario_records(Relationship)
        }
        self.rows_by_relationship_id: dict[UUID, MappedRow] = {}

    def import_row(self, row: MappedRow) -> None:
        source, target = self.resolve_pair(row)
        relationship = self.get_or_build_relationship(source, target)
        if earlier_row := self.rows_by_relationship_id.get(relationship.id):
            row = replace(row, cells=list(map(append_text, earlier_row.cells, row.cells)))
        values = row.get_text_values(relationship, "player_text", "organizer_notes")
        validate_lengths(self.serializer, values)
        self.rows_by_relationship_id[relationship.id] = row
        self.plan.add_change(Change(relationship, f"{source} → {target}", values))

    def resolve_pair(self, row: MappedRow) -> tuple[Role, Role | LibraryItem]:
        """Return the source and the target. Only a role is a source, so NPC to role is reversed."""
        source = self.characters.resolve_name(row.get_name("source"))
        target = self.characters.resolve_name(row.get_name("target"))
        if source == target:
            raise SkippedEntryError(SkipCode.SELF_RELATIONSHIP, name=str(source))
        if isinstance(source, Role):
            return source, target
        if isinstance(target, Role):
            return target, source
        raise SkippedEntryError(SkipCode.NPC_PAIR)

    def get_or_build_relationship(self, source: Role, target: Role | LibraryItem) -> Relationship:
        pair = (source.id, target.id)
        if pair not in self.relationships_by_pair:
            target_field = "target_role" if isinstance(target, Role) else "target_npc"
            self.relationships_by_pair[pair] = self.scope.build_scenario_record(
                Relationship, source_role=source, **{target_field: target}
            )
        return self.relationships_by_pair[pair]
