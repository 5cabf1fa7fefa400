from apps.imports.name_index import NameIndex
from apps.imports.plan import Change, validate_lengths
from apps.imports.spreadsheets.importers.base import CharacterIndex, ImportScope, RowImporter
from apps.imports.spreadsheets.mapped_row import MappedRow
from apps.imports.spreadsheets.sections import compose_text, merge_sections
from apps.scenarios.models import Plot, PlotPart, Role
from apps.scenarios.serializers import PlotSerializer

# The same in every language, so that a second import finds the section again.
NPC_SECTION_LABEL = "NPCs"


class PlotImporter(RowImporter):
    def __init__(self, scope: ImportScope) -> None:
        super().__init__(scope)
        self.serializer = PlotSerializer(partial=True)
        self.characters = CharacterIndex(scope)
        plots = scope.filter_scenario_records(Plot)
        self.plots = NameIndex(plots)
        parts = PlotPart.objects.filter_live(scope.profile).filter(plot__in=plots)
        self.stored_pairs = set(parts.values_list("plot_id", "role_id"))

    def import_row(self, row: MappedRow) -> None:
        title = row.get_name("title")
        self.reserve_name(title)
        plot = self.plots.find_record(title) or self.scope.build_scenario_record(Plot, title=title)
        names = row.get_list("roles", self.characters.has_name)
        characters = [self.characters.resolve_name(name) for name in names]
        roles = [character for character in characters if isinstance(character, Role)]
        npc_names = [str(character) for character in characters if not isinstance(character, Role)]

        values = {"title": plot.title, **row.get_text_values(plot, "organizer_notes")}
        npc_section = compose_text([(NPC_SECTION_LABEL, ", ".join(npc_names))])
        values["organizer_notes"] = merge_sections(values["organizer_notes"], npc_section)
        validate_lengths(self.serializer, values)
        new_parts = [
            PlotPart(plot_id=plot.id, role_id=role.id)
            for role in roles
            if (plot.id, role.id) not in self.stored_pairs
        ]
        self.plan.add_change(Change(plot, title, values, {"roles": new_parts}))
