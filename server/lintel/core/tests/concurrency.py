from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

from django.db import connection, transaction

from dev.processes import wait_until


def run_overlapping(first_action, second_action):
    """Start `second_action` in a thread before `first_action` commits, and return its result."""

    def run_second_action():
        with closing(connection):
            return second_action()

    with ThreadPoolExecutor() as executor, transaction.atomic():
        first_action()
        future = executor.submit(run_second_action)
        wait_until(lambda: future.done() or is_blocking_other_transaction())
    return future.result()


def is_blocking_other_transaction():
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0
