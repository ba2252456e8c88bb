import io

import pytest
from babel.messages import mofile

from dev.translations import (
    CATALOG_PATHS,
    compile_catalog,
    list_untranslated_messages,
    read_catalog,
)

for_each_catalog = pytest.mark.parametrize("catalog_path", CATALOG_PATHS, ids=["console", "portal"])


def parse_compiled_catalog(content):
    messages = mofile.read_mo(io.BytesIO(content))
    return {
        (message.context, str(message.id)): message.string for message in messages if message.id
    }


@for_each_catalog
def test_every_source_message_is_translated(catalog_path):
    assert list_untranslated_messages(catalog_path) == []


@for_each_catalog
def test_translations_keep_placeholders(catalog_path):
    assert list(read_catalog(catalog_path).check()) == []


@for_each_catalog
def test_compiled_catalog_is_current(catalog_path):
    stored_messages = parse_compiled_catalog(catalog_path.with_suffix(".mo").read_bytes())

    assert stored_messages == parse_compiled_catalog(compile_catalog(catalog_path))


def test_catalogs_agree_on_shared_messages():
    # Django merges the catalogs, so the console's wording would replace the portal's.
    console, portal = (parse_compiled_catalog(compile_catalog(path)) for path in CATALOG_PATHS)

    assert console | portal == portal | console
