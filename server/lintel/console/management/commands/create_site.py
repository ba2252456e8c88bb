from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from lintel.console.site_forms import NewSiteForm


class Command(BaseCommand):
    help = "Create a site and mail its administrator a link to set their password."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--timezone", required=True, help="IANA name, such as America/Santiago")
        parser.add_argument(
            "--device-networks", help="comma-separated CIDR ranges, such as 192.168.10.0/24"
        )
        parser.add_argument("--administrator-email", required=True)
        parser.add_argument("--administrator-name", help="default: the local part of the email")
        parser.add_argument(
            "--language",
            choices=dict(settings.LANGUAGES),
            default=settings.LANGUAGE_CODE,
            help="language of the site's mail",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        form = NewSiteForm(options)
        if not form.is_valid():
            error_lines = [
                f"--{field.replace('_', '-')}: {message}"
                for field, messages in form.errors.items()
                for message in messages
            ]
            raise CommandError("\n".join(error_lines))

        administrator = form.create_site()
        self.stdout.write(
            f"Created site {administrator.site_id}. "
            f"Enqueued a set-password link for {administrator.email}."
        )
