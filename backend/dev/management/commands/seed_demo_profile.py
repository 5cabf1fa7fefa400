import json
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from django.db import transaction
from rest_framework.exceptions import APIException

from apps.exports.parsers import ExportDocumentParser
from apps.exports.services import import_document
from apps.profiles.models import Language, Profile
from apps.profiles.services import create_profile
from apps.profiles.tokens import hash_token

FRONTEND_DIRECTORY = settings.BASE_DIR.parent / "frontend"
DEMO_SESSION_PATH = FRONTEND_DIRECTORY / "dev" / "demoSession.json"
EXAMPLE_PATH = FRONTEND_DIRECTORY / "src" / "examples" / "en.json"


class Command(BaseCommand):
    help = "Create the demo profile with the English example, and optionally load a file into it."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("export_path", nargs="?", type=Path, help="An export document.")

    @transaction.atomic
    def handle(self, *args: Any, export_path: Path | None, **options: Any) -> None:
        token = json.loads(DEMO_SESSION_PATH.read_bytes())["token"]
        profile = Profile.objects.filter(auth_token__key=hash_token(token)).first()
        if profile is None:
            profile = create_profile(Language.ENGLISH, token)
            self.import_file(profile, EXAMPLE_PATH)
        if export_path:
            self.import_file(profile, export_path)

    def import_file(self, profile: Profile, export_path: Path) -> None:
        try:
            document = ExportDocumentParser().decode_body(export_path.read_bytes())
            result = import_document(profile, document)
        except (OSError, APIException) as error:
            raise CommandError(f"Cannot import {export_path}: {error}") from error
        self.stdout.write(
            f"Imported {export_path.name} into the demo profile: {result.created_count} created, "
            f"{result.updated_count} updated, {result.skipped_count} skipped."
        )
