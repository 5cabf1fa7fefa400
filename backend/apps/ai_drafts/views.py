from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.ai_drafts.models import AiRequest
from apps.ai_drafts.quota import reserve_draft_quota
from apps.ai_drafts.serializers import DraftParametersSerializer, DraftResultSerializer
from apps.ai_drafts.services import process_request
from apps.ai_drafts.throttles import ServerDraftThrottle
from apps.common.serializers import validate_data
from apps.common.throttles import AddressDraftThrottle
from apps.profiles.authentication import get_profile


class DraftView(APIView):
    @extend_schema(request=DraftParametersSerializer, responses=DraftResultSerializer)
    def post(self, request: Request) -> Response:
        """Generate a draft without saving it. A failed draft is a 200 too, and is not counted."""
        parameters = validate_data(DraftParametersSerializer, request.data)
        ai_request = AiRequest(owner=get_profile(request), **parameters)
        with transaction.atomic():
            reserve_draft_quota(ai_request)
            self.check_shared_limits(request)
        return Response(DraftResultSerializer(process_request(ai_request)).data)

    def check_shared_limits(self, request: Request) -> None:
        """Unlike `throttle_classes`, count no request that a narrower limit has refused."""
        for throttle in (AddressDraftThrottle(), ServerDraftThrottle()):
            if not throttle.allow_request(request, self):
                self.throttled(request, throttle.wait())
