import socket
from contextlib import suppress

from celery import Celery

from lintel.core.task_queue import enqueue_task


def get_row_id(row_id):
    return row_id


def create_task(broker_url):
    app = Celery(broker=broker_url, set_as_current=False, fixups=[])
    return app.task(get_row_id, shared=False, lazy=False)


def count_connections(listener):
    listener.setblocking(False)
    connection_count = 0
    with suppress(BlockingIOError):
        while True:
            listener.accept()[0].close()
            connection_count += 1
    return connection_count


def test_task_is_sent_on_commit(db, django_capture_on_commit_callbacks):
    task = create_task("memory://")

    with django_capture_on_commit_callbacks(execute=True):
        enqueue_task(task, 17)

    with task.app.connection_for_read() as connection:
        assert connection.default_channel.basic_get("celery", no_ack=True).payload[0] == [17]


def test_unresponsive_broker_gets_one_attempt(db, django_capture_on_commit_callbacks):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = create_task(f"redis://127.0.0.1:{listener.getsockname()[1]}")

        with django_capture_on_commit_callbacks(execute=True):
            enqueue_task(task, 17)

        assert count_connections(listener) == 1
