from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create the database if it is missing, and migrate it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        check_redis()
        create_database(drop_existing=reset)
        call_command("migrate", verbosity=0)


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
    except redis.RedisError as error:
        raise CommandError(f"Redis is unreachable. Start it or set REDIS_URL. {error}") from error


def create_database(*, drop_existing: bool) -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    identifier = sql.Identifier(database_name)
    parameters.update(dbname="postgres", autocommit=True, connect_timeout=3)
    try:
        with psycopg.connect(**parameters) as server:
            if drop_existing:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            rows = server.execute("SELECT FROM pg_database WHERE datname = %s", [database_name])
            if rows.rowcount == 0:
                statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
                server.execute(statement.format(identifier))
    except psycopg.Error as error:
        raise CommandError(
            f"Cannot prepare database {database_name!r}. Start PostgreSQL, or set DATABASE_URL "
            f"to a server and a role that may create databases. {error}"
        ) from error
