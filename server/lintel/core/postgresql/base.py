"""Django's PostgreSQL backend, with a pool that recovers at once from a server restart.

With CONN_HEALTH_CHECKS, psycopg discards one dead connection at a time and doubles its delay after
each. The first request after a restart then waits 30 seconds and fails.
"""

from typing import Any

from django.db.backends.postgresql import base
from psycopg import OperationalError


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        connection = super().get_new_connection(conn_params)
        if self.pool is None:
            return connection
        try:
            self.pool.check_connection(connection)
        except OperationalError:
            self.pool.putconn(connection)
            self.pool.drain()
            return super().get_new_connection(conn_params)
        return connection
