import orjson
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from apps.common.serializers import validate_data
from apps.profiles.authentication import get_profile
from apps.profiles.serializers import ProfileSerializer
from apps.sync.serializers import SyncPageSerializer, SyncQuerySerializer
from apps.sync.services import read_sync_page


class SyncView(APIView):
    @extend_schema(parameters=[SyncQuerySerializer], responses=SyncPageSerializer)
    def get(self, request: Request) -> HttpResponse:
        """Return one page of changes. A cursor from before a database restore gives 410."""
        cursor_text = validate_data(SyncQuerySerializer, request.query_params).get("cursor")
        page = read_sync_page(get_profile(request), cursor_text)
        body = {
            "cursor": page.cursor.encode(),
            "hasNextPage": page.has_next_page,
            "profile": ProfileSerializer(page.profile).data,
            "records": page.records,
            "deletedIds": page.deleted_ids,
        }
        # DRF's Response would hold `body` in a reference cycle until a full garbage collection.
        return HttpResponse(orjson.dumps(body), content_type="application/json")
