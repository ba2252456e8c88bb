"""Streams a log as CSV in constant memory."""

import io
from collections.abc import AsyncIterator, Callable, Iterable, Iterator, Sequence
from csv import QUOTE_ALL
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from asgiref.sync import sync_to_async
from defusedcsv import csv
from django.contrib.admin.utils import get_fields_from_path
from django.db import models
from django.utils.text import capfirst
from django.utils.translation import gettext_lazy as _

BATCH_SIZE = 2000


class Column(NamedTuple):
    path: str
    heading: str
    format_value: Callable[[Any], str]


def build_column(model: type[models.Model], path: str, zone: ZoneInfo) -> Column:
    """Describe the field at `path`, such as "unit__label", in the active language."""
    fields: list[Any] = get_fields_from_path(model, path)
    heading = capfirst(str(fields[0].verbose_name))
    field = fields[-1]
    if isinstance(field, models.DateTimeField):
        return Column(
            path, f"{heading} ({zone})", lambda value: f"{value.astimezone(zone):%Y-%m-%d %H:%M:%S}"
        )
    is_boolean = isinstance(field, models.BooleanField)
    choices = [(True, _("Yes")), (False, _("No"))] if is_boolean else field.flatchoices
    labels = {value: str(label) for value, label in choices}
    return Column(path, heading, lambda value: labels.get(value, value))


async def stream_csv(
    rows: models.QuerySet[Any], time_field: str, columns: Sequence[Column]
) -> AsyncIterator[str]:
    """Yield CSV text. Under ASGI, Django would buffer a synchronous iterator whole."""
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    yield "\N{BYTE ORDER MARK}" + format_csv([[column.heading for column in columns]])
    chunks = generate_chunks(rows, time_field, columns)
    while chunk := await sync_to_async(lambda: next(chunks, ""))():
        yield chunk


def generate_chunks(
    rows: models.QuerySet[Any], time_field: str, columns: Sequence[Column]
) -> Iterator[str]:
    """Yield the CSV text of BATCH_SIZE rows at a time, using keyset pagination."""
    paths = {"id", time_field, *(column.path for column in columns)}
    ordered_rows = rows.order_by(time_field, "id").values(*paths)
    remaining_rows = ordered_rows
    while batch := list(remaining_rows[:BATCH_SIZE]):
        yield format_csv(format_cells(row, columns) for row in batch)
        last_time, last_id = batch[-1][time_field], batch[-1]["id"]
        remaining_rows = ordered_rows.filter(**{f"{time_field}__gte": last_time}).exclude(
            **{time_field: last_time, "id__lte": last_id}
        )


def format_cells(row: dict[str, Any], columns: Sequence[Column]) -> list[str]:
    return [
        "" if row[column.path] is None else column.format_value(row[column.path])
        for column in columns
    ]


def format_csv(rows: Iterable[list[str]]) -> str:
    buffer = io.StringIO()
    # Unquoted, "x;=1+1" would start a formula in a spreadsheet that also splits at semicolons.
    csv.writer(buffer, quoting=QUOTE_ALL).writerows(rows)
    return buffer.getvalue()
