from typing import Any

from django.core.management.base import BaseCommand

from dev.translations import CATALOG_PATHS, list_untranslated_messages, update_catalog


class Command(BaseCommand):
    help = "Update and compile the Spanish catalogs, and list their untranslated messages."

    def handle(self, *args: Any, **options: Any) -> None:
        for catalog_path in CATALOG_PATHS:
            update_catalog(catalog_path)
            for message_id in list_untranslated_messages(catalog_path):
                self.stdout.write(f"{catalog_path}: untranslated: {message_id!r}")
