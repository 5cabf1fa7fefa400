from django.db import models

from apps.profiles.models import Profile


class ImportHistory(models.Model):
    """What Markdown imports wrote, so that a later one can detect edits made in the app."""

    owner = models.OneToOneField(Profile, models.CASCADE, primary_key=True, related_name="+")
    # The digest of the last imported text of each record, by record id.
    text_digests = models.JSONField(default=dict)
