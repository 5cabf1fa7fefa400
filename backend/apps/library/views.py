from apps.library.models import LibraryItem
from apps.library.serializers import LibraryItemSerializer
from apps.records.views import RecordViewSet


class LibraryItemViewSet(RecordViewSet):
    model = LibraryItem
    serializer_class = LibraryItemSerializer
    filterset_fields = ("type",)
