from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from apps.ai_drafts.choices import DraftKind, DraftTone, RequestStatus
from apps.common.fields import BoundedListField
from apps.common.limits import MAX_SCENE_COUNT, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH
from apps.library.serializers import TagListField
from apps.profiles.models import Language

MIN_PROMPT_LENGTH = 10
MAX_PROMPT_LENGTH = 1_000


class DraftParametersSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(DraftKind.choices)
    prompt = serializers.CharField(min_length=MIN_PROMPT_LENGTH, max_length=MAX_PROMPT_LENGTH)
    tone = serializers.ChoiceField(DraftTone.choices, default=DraftTone.NEUTRAL.value)
    language = serializers.ChoiceField(Language.choices)


class SceneDraftSerializer(serializers.Serializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    body = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class AdventureDraftSerializer(serializers.Serializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    summary = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    scenes = BoundedListField(
        child=SceneDraftSerializer(), min_length=1, max_length=MAX_SCENE_COUNT
    )


class LibraryItemDraftSerializer(serializers.Serializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    body = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    tags = TagListField(default=list)


DRAFT_SERIALIZERS: dict[str, type[serializers.Serializer]] = {
    DraftKind.ADVENTURE: AdventureDraftSerializer,
    DraftKind.NPC: LibraryItemDraftSerializer,
    DraftKind.LOCATION: LibraryItemDraftSerializer,
}


@extend_schema_field(
    PolymorphicProxySerializer(
        "Draft",
        [AdventureDraftSerializer, LibraryItemDraftSerializer],
        resource_type_field_name=None,
    )
)
class DraftField(serializers.DictField):
    """A draft that the serializer of its kind has already validated."""


class DraftResultSerializer(serializers.Serializer):
    """`draft` is present when `status` is `done`."""

    status = serializers.ChoiceField([RequestStatus.DONE.value, RequestStatus.FAILED.value])
    draft = DraftField(required=False)
