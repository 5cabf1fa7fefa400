from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.serializers import validate_data
from apps.common.throttles import NewProfileThrottle
from apps.profiles.authentication import get_profile
from apps.profiles.models import Profile
from apps.profiles.serializers import ProfileSerializer, SessionSerializer
from apps.profiles.services import create_profile, delete_profile
from apps.profiles.tokens import generate_token


class AnonymousSessionView(APIView):
    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (NewProfileThrottle,)

    @extend_schema(request=SessionSerializer, responses={201: SessionSerializer})
    def post(self, request: Request) -> Response:
        """Create a profile. The server stores only a hash of the returned token."""
        body = validate_data(SessionSerializer, request.data)
        token = generate_token()
        profile = create_profile(body["language"], token)
        session = {"profile_id": profile.id, "token": token, "language": profile.language}
        return Response(SessionSerializer(session).data, status=status.HTTP_201_CREATED)


class ProfileView(APIView):
    serializer_class = ProfileSerializer

    def get(self, request: Request) -> Response:
        """Return the caller's profile."""
        return Response(ProfileSerializer(get_profile(request)).data)

    def put(self, request: Request) -> Response:
        """Change the caller's language."""
        body = validate_data(ProfileSerializer, request.data)
        profile = get_profile(request)
        profile.language = body["language"]
        Profile.objects.filter(id=profile.id).update(language=profile.language)
        return Response(ProfileSerializer(profile).data)

    @extend_schema(responses={200: None})
    def delete(self, request: Request) -> Response:
        """Delete the caller's profile and all of its data. An unknown token gets 200 too."""
        delete_profile(get_profile(request))
        return Response()

    def handle_exception(self, exc: Exception) -> Response:
        # A retry after a lost response carries a token that the first attempt deleted.
        if self.request.method == "DELETE" and isinstance(exc, AuthenticationFailed):
            return Response()
        return super().handle_exception(exc)
