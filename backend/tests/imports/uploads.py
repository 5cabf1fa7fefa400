"""Builds files and posts them to the import routes."""

import io
import json
import zipfile

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook


def post_files(client, path, contents_by_name, options):
    files = [
        SimpleUploadedFile(name, content.encode() if isinstance(content, str) else content)
        for name, content in contents_by_name.items()
    ]
    fields = {
        name: value if isinstance(value, str) else json.dumps(value)
        for name, value in options.items()
    }
    return client.post(path, {"file": files, **fields}, format="multipart")


def post_spreadsheet(client, content, **options):
    return post_files(client, "/imports/spreadsheet", {"table.csv": content}, options)


def post_notes(client, contents_by_name, **options):
    return post_files(client, "/imports/markdown", contents_by_name, options)


def build_zip(contents_by_path, compression=zipfile.ZIP_DEFLATED):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", compression) as archive:
        for path, content in contents_by_path.items():
            archive.writestr(path, content)
    return output.getvalue()


def build_workbook(*rows_per_sheet):
    workbook = Workbook(write_only=True)
    for rows in rows_per_sheet:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
