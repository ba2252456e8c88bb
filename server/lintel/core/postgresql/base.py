"""Django's PostgreSQL backend, with faster recovery from a restart and faster timestamps."""

from typing import Any

import psycopg
from django.db.backends.postgresql import base

TIMESTAMP_OID = psycopg.adapters.types["timestamptz"].oid
NATIVE_TIMESTAMP_LOADER = psycopg.adapters.get_loader(TIMESTAMP_OID, psycopg.pq.Format.TEXT)


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        """Replace every pooled connection as soon as one is dead.

        With CONN_HEALTH_CHECKS, psycopg discards one at a time and doubles its delay after each.
        The first request after a restart then waits 30 seconds and fails.
        """
        connection = super().get_new_connection(conn_params)
        if self.pool is None:
            return connection
        try:
            self.pool.check_connection(connection)
        except psycopg.OperationalError:
            self.pool.putconn(connection)
            self.pool.drain()
            return super().get_new_connection(conn_params)
        return connection

    def create_cursor(self, name: str | None = None) -> Any:
        """Parse timestamps with psycopg's C loader, which returns them in the session's zone, UTC.

        Django's loader gives the same values in Python, and takes a sixth of a list's time.
        """
        cursor = super().create_cursor(name)
        cursor.adapters.register_loader(TIMESTAMP_OID, NATIVE_TIMESTAMP_LOADER)
        return cursor
