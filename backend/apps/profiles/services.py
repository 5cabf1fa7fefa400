from django.db import transaction
from django.db.models import QuerySet
from rest_framework.authtoken.models import Token
from rest_framework.exceptions import AuthenticationFailed

from apps.profiles.models import Profile
from apps.profiles.tokens import hash_token


class ProfileDeletedError(AuthenticationFailed):
    """The profile was deleted after the request had been authenticated."""


@transaction.atomic
def create_profile(language: str, token: str) -> Profile:
    profile = Profile.objects.create(language=language)
    Token.objects.create(user=profile, key=hash_token(token))
    return profile


def reload_profile(profile: Profile) -> Profile:
    return _get_current_profile(Profile.objects.all(), profile)


def lock_profile(profile: Profile) -> Profile:
    """Lock the row of `profile` until the transaction ends, and return its current state."""
    return _get_current_profile(Profile.objects.select_for_update(), profile)


@transaction.atomic
def delete_profile(profile: Profile) -> None:
    """Hard-delete `profile` and every row that it owns, after any write in progress."""
    lock_profile(profile).delete()


def _get_current_profile(profiles: QuerySet[Profile], profile: Profile) -> Profile:
    try:
        return profiles.get(id=profile.id)
    except Profile.DoesNotExist as error:
        raise ProfileDeletedError(f"Profile {profile.id} has been deleted.") from error
