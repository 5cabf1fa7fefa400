from django_filters import rest_framework as filters

from apps.common.filters import CamelCaseFilterSet
from apps.links.models import Link, LinkTargetType
from apps.links.serializers import LinkSerializer
from apps.records.views import RecordViewSet


class LinkFilterSet(CamelCaseFilterSet):
    item_id = filters.UUIDFilter()
    target_type = filters.ChoiceFilter(choices=LinkTargetType.choices)
    target_id = filters.UUIDFilter()


class LinkViewSet(RecordViewSet):
    model = Link
    serializer_class = LinkSerializer
    filterset_class = LinkFilterSet
