from typing import Any

from rest_framework import serializers

from apps.common.serializers import CamelCaseSerializer
from apps.pdf.choices import DocumentType, OptionalField, PaperSize
from apps.profiles.models import Language


class CommaSeparatedChoiceField(serializers.MultipleChoiceField):
    def to_internal_value(self, data: Any) -> Any:
        names: Any = [name for name in ",".join(data).split(",") if name]
        return super().to_internal_value(names)


class PrintQuerySerializer(CamelCaseSerializer):
    paper_size = serializers.ChoiceField(PaperSize.choices, default=PaperSize.A4.value)
    language = serializers.ChoiceField(
        Language.choices, required=False, help_text="Defaults to the language of the profile."
    )


class ScenarioPrintQuerySerializer(PrintQuerySerializer):
    document_type = serializers.ChoiceField(
        DocumentType.choices, default=DocumentType.PLAYER_SHEETS.value
    )
    faction_id = serializers.UUIDField(required=False, help_text="Only this faction's members.")
    role_id = serializers.UUIDField(required=False, help_text="Only this role.")
    double_sided = serializers.BooleanField(
        default=False, help_text="Add a blank page to each sheet with an odd page count."
    )
    include_fields = CommaSeparatedChoiceField(
        choices=OptionalField.choices,
        required=False,
        help_text="Repeated or comma-separated. `faction` for badges, the rest for player sheets.",
    )
