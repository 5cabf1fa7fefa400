from collections import OrderedDict

from django.db import models
from django_filters import rest_framework as filters

from apps.common.serializers import to_camel_case


class CamelCaseFilterSet(filters.FilterSet):
    """Exposes `filterset_fields` as camelCase query parameters."""

    # The stock foreign key filter answers 400 for an unknown id, which reveals the ids that exist.
    FILTER_DEFAULTS = {
        **filters.FilterSet.FILTER_DEFAULTS,
        models.ForeignKey: {"filter_class": filters.UUIDFilter},
    }

    @classmethod
    def get_filters(cls) -> OrderedDict[str, filters.Filter]:
        return OrderedDict(
            (to_camel_case(name), value) for name, value in super().get_filters().items()
        )


class FilterBackend(filters.DjangoFilterBackend):
    filterset_base = CamelCaseFilterSet
