"""Extracts and compiles the Spanish catalogs with Babel, so that no system gettext is needed."""

import io
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from babel.messages import Catalog, Message, extract, mofile, pofile
from django.utils.translation.template import templatize

from config.settings.environment import BASE_DIR

SOURCE_DIRECTORY = BASE_DIR / "lintel"
CONSOLE_CATALOG_PATH = BASE_DIR / "locale/es/LC_MESSAGES/django.po"
PORTAL_CATALOG_PATH = SOURCE_DIRECTORY / "portal/locale/es/LC_MESSAGES/django.po"
CATALOG_PATHS = [CONSOLE_CATALOG_PATH, PORTAL_CATALOG_PATH]
# The text that residents read. Everything else belongs to the console's catalog.
PORTAL_SOURCE_PREFIXES = ("portal/", "core/templates/mail/", "units/templates/units/mail/")

KEYWORDS: dict[str, Any] = {
    **extract.DEFAULT_KEYWORDS,
    "gettext_lazy": None,
    "gettext_noop": None,
    "ngettext_lazy": (1, 2),
    "pgettext_lazy": ((1, "c"), 2),
}


def list_source_paths(catalog_path: Path) -> Iterator[Path]:
    for path in sorted(SOURCE_DIRECTORY.rglob("*")):
        relative_path = path.relative_to(SOURCE_DIRECTORY)
        is_portal_source = relative_path.as_posix().startswith(PORTAL_SOURCE_PREFIXES)
        is_in_catalog = is_portal_source == (catalog_path == PORTAL_CATALOG_PATH)
        is_source = path.suffix in (".py", ".html", ".txt") and "tests" not in relative_path.parts
        if is_source and is_in_catalog:
            yield path


def read_as_python(path: Path) -> bytes:
    if path.suffix == ".py":
        return path.read_bytes()
    # templatize() keeps the template's indentation, which Python's tokenizer would reject.
    lines = templatize(path.read_text(encoding="utf-8")).splitlines()
    return "\n".join(line.strip() for line in lines).encode()


def extract_messages(catalog_path: Path) -> Catalog:
    """Return the messages in the sources of the catalog at `catalog_path`."""
    messages = Catalog()
    for path in list_source_paths(catalog_path):
        source = io.BytesIO(read_as_python(path))
        for _, message_id, _, context in extract.extract("python", source, KEYWORDS):
            messages.add(message_id, context=context)
    return messages


def read_catalog(catalog_path: Path) -> Catalog:
    with catalog_path.open("rb") as file:
        return pofile.read_po(file)


def list_untranslated_messages(catalog_path: Path) -> list[Any]:
    catalog = read_catalog(catalog_path)
    merge_source_messages(catalog, catalog_path)
    return [message.id for message in catalog if message.id and not is_translated(message)]


def is_translated(message: Message) -> bool:
    forms = message.string if isinstance(message.string, list | tuple) else [message.string]
    return all(forms) and not message.fuzzy


def merge_source_messages(catalog: Catalog, catalog_path: Path) -> None:
    catalog.update(
        extract_messages(catalog_path), no_fuzzy_matching=True, update_creation_date=False
    )


def compile_catalog(catalog_path: Path) -> bytes:
    file = io.BytesIO()
    mofile.write_mo(file, read_catalog(catalog_path))
    return file.getvalue()


def update_catalog(catalog_path: Path) -> None:
    """Add new source messages to the catalog, drop obsolete ones and write its .mo file."""
    catalog = read_catalog(catalog_path)
    merge_source_messages(catalog, catalog_path)
    # Babel's own header would add placeholders and a timestamp.
    header = catalog_path.read_bytes().partition(b"\n\n")[0]
    with catalog_path.open("wb") as file:
        file.write(header + b"\n\n")
        pofile.write_po(file, catalog, width=100, omit_header=True, ignore_obsolete=True)
    catalog_path.with_suffix(".mo").write_bytes(compile_catalog(catalog_path))
