import json
from argparse import ArgumentParser
from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand
from django.utils import timezone

from apps.feedback.models import Feedback
from apps.feedback.serializers import FeedbackSerializer


class Command(BaseCommand):
    help = "Print feedback messages as JSON lines, oldest first."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--days", type=int, help="Print only the messages of the last DAYS.")

    def handle(self, *args: Any, days: int | None, **options: Any) -> None:
        messages = Feedback.objects.order_by("created_at")
        if days is not None:
            messages = messages.filter(created_at__gte=timezone.now() - timedelta(days=days))
        for message in messages.iterator():
            # JSON escapes the control characters that a terminal would execute.
            self.stdout.write(json.dumps(FeedbackSerializer(message).data, ensure_ascii=False))
