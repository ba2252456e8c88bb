from datetime import timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from lintel.core.search import (
    build_indexed_filter,
    build_substring_filter,
    has_trigram,
    split_search_words,
)
from lintel.sites.models import Site
from lintel.visits.models import RecurringAuthorization, Visit
from lintel.visits.pass_codes import normalize_pass_code

# An expected visit stays listed for this long after its end, also past midnight.
LATE_ARRIVAL_WINDOW = timedelta(hours=6)


def select_visits() -> QuerySet[Visit]:
    """Return visits with the related rows that VisitSerializer reads."""
    return Visit.objects.select_related("unit", "parking_space", "created_by")


def exclude_cancelled_visits(visits: QuerySet[Visit]) -> QuerySet[Visit]:
    return visits.exclude(state=Visit.State.CANCELLED)


def filter_current_visits(visits: QuerySet[Visit], site: Site) -> QuerySet[Visit]:
    """Keep the visits that are inside, belong to the site's current day, or are upcoming."""
    now = timezone.now()
    day_start = site.get_day_start(now)
    return visits.filter(
        Q(current_until__gt=day_start) | Q(state=Visit.State.EXPECTED),
        current_until__gt=min(day_start, now - LATE_ARRIVAL_WINDOW),
    )


def search_visits(visits: QuerySet[Visit], site: Site, search: str) -> QuerySet[Visit]:
    """Search all history from TRIGRAM_LENGTH characters, and current visits below that."""
    words = split_search_words(search)
    listed_visits = exclude_cancelled_visits(visits)
    if has_trigram(words):
        return listed_visits.filter(build_indexed_filter(words))
    return filter_current_visits(listed_visits, site).filter(build_substring_filter(words))


def filter_by_pass_code(visits: QuerySet[Visit], typed_code: str) -> QuerySet[Visit]:
    return visits.filter(pass_code=normalize_pass_code(typed_code)).exclude(pass_code="")


def filter_unexpired_authorizations(
    authorizations: QuerySet[RecurringAuthorization], site: Site
) -> QuerySet[RecurringAuthorization]:
    today = timezone.localdate(timezone=site.zone_info)
    return authorizations.filter(Q(valid_until=None) | Q(valid_until__gte=today), unit__active=True)
