from collections import Counter

from django.db.models import QuerySet

from lintel.core.search import (
    build_indexed_filter,
    build_substring_filter,
    has_trigram,
    split_search_words,
)
from lintel.packages.models import Package
from lintel.sites.models import Site
from lintel.units.models import Unit

CARRIER_SAMPLE_SIZE = 200
MAX_CARRIER_COUNT = 8
MAX_RARE_MATCH_COUNT = 200


def select_packages() -> QuerySet[Package]:
    """Return packages with the related rows that PackageSerializer reads."""
    return Package.objects.select_related("unit", "handled_by", "delivered_by")


def search_packages(packages: QuerySet[Package], site: Site, search: str) -> QuerySet[Package]:
    """Search all history from TRIGRAM_LENGTH characters, and pending packages below that.

    A unit's exact label selects only that unit: its digits occur in many tracking numbers.
    """
    unit = Unit.objects.filter(site=site, label__iexact=search).only("id").first()
    if unit is not None:
        return packages.filter(unit=unit)
    words = split_search_words(search)
    if has_trigram(words):
        return search_history(packages, words)
    return packages.filter(build_substring_filter(words), state=Package.State.RECEIVED)


def search_history(packages: QuerySet[Package], words: list[str]) -> QuerySet[Package]:
    matches = packages.filter(build_indexed_filter(words))
    if len(words) == 1:
        return matches
    # The planner assumes that common words often occur together. If they do not, it scans all
    # history in list order. Without that order, it uses the trigram index.
    match_ids = list(matches.order_by().values_list("id", flat=True)[: MAX_RARE_MATCH_COUNT + 1])
    return matches if len(match_ids) > MAX_RARE_MATCH_COUNT else packages.filter(id__in=match_ids)


def list_recent_carriers(site: Site) -> list[str]:
    """Return the carriers of the latest packages, most frequent first, in their newest spelling."""
    latest_packages = Package.objects.filter(site=site).order_by("-received_at")
    sample = latest_packages.values_list("carrier", flat=True)[:CARRIER_SAMPLE_SIZE]
    carriers = [carrier for carrier in sample if carrier]
    spellings = {carrier.casefold(): carrier for carrier in reversed(carriers)}
    package_counts = Counter(spellings[carrier.casefold()] for carrier in carriers)
    return [carrier for carrier, _ in package_counts.most_common(MAX_CARRIER_COUNT)]
