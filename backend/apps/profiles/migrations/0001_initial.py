import uuid

import django.utils.timezone
from django.db import migrations, models

import apps.common.timestamps


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Profile",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "language",
                    models.CharField(
                        choices=[("en", "English"), ("de", "German"), ("es", "Spanish")],
                        max_length=2,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=apps.common.timestamps.get_current_timestamp),
                ),
                ("ai_uses_today", models.PositiveIntegerField(default=0)),
                ("ai_day", models.DateField(default=django.utils.timezone.localdate)),
                ("revision", models.PositiveBigIntegerField(default=0)),
                ("entity_revisions", models.JSONField(default=dict)),
                ("last_creation_index", models.PositiveBigIntegerField(default=0)),
                ("record_count", models.IntegerField(default=0)),
                ("text_bytes", models.BigIntegerField(default=0)),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
