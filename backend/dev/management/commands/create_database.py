from typing import Any

import psycopg
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Create the database that DATABASE_URL names, unless it exists."
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        database_name = connection.settings_dict["NAME"]
        parameters: dict[str, Any] = connection.get_connection_params() | {"dbname": "postgres"}
        try:
            with psycopg.connect(**parameters, autocommit=True, connect_timeout=5) as server:
                query = "SELECT 1 FROM pg_database WHERE datname = %s"
                if server.execute(query, [database_name]).fetchone():
                    return
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                f'PostgreSQL cannot provide the database "{database_name}" ({reason}). Start '
                "PostgreSQL, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/NAME."
            ) from error
        self.stdout.write(f'Created the database "{database_name}".')
