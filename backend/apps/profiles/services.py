from django.db import transaction
from rest_framework.authtoken.models import Token
from rest_framework.exceptions import AuthenticationFailed

from apps.profiles.models import Profile
from apps.profiles.tokens import hash_token


@transaction.atomic
def create_profile(language: str, token: str) -> Profile:
    profile = Profile.objects.create(language=language)
    Token.objects.create(user=profile, key=hash_token(token))
    return profile


def lock_profile(profile: Profile) -> Profile:
    """Lock the row of `profile` until the transaction ends, and return its current state."""
    try:
        return Profile.objects.select_for_update().get(id=profile.id)
    except Profile.DoesNotExist as error:
        raise AuthenticationFailed(f"Profile {profile.id} has been deleted.") from error


@transaction.atomic
def delete_profile(profile: Profile) -> None:
    """Hard-delete `profile` and every row that it owns, after any write in progress."""
    locked_profile = Profile.objects.select_for_update().filter(id=profile.id).first()
    if locked_profile:
        locked_profile.delete()
