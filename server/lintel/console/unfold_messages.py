"""Lists the Unfold texts that the console shows, so that they are extracted into its catalog.

Unfold ships no translations.
"""

from django.utils.translation import gettext_noop

UNFOLD_MESSAGES = [
    gettext_noop("%(full_result_count)s total"),
    gettext_noop("Choose file to upload"),
    gettext_noop("Click to cancel"),
    gettext_noop("Dark"),
    gettext_noop("False"),
    gettext_noop("Filters"),
    gettext_noop("General"),
    gettext_noop("Go back"),
    gettext_noop("Light"),
    gettext_noop("Next"),
    gettext_noop("Previous"),
    gettext_noop("Run"),
    gettext_noop("Select action"),
    gettext_noop("Select action to run"),
    gettext_noop("Select all rows"),
    gettext_noop("Select record"),
    gettext_noop("Select value"),
    gettext_noop("System"),
    gettext_noop("This item will be deleted."),
    gettext_noop("True"),
    gettext_noop("Type to search"),
    gettext_noop("Search apps and models..."),
    gettext_noop("No results matching your query"),
]
