"""Suggests returning visitors while a name or plate is typed."""

from uuid import UUID

from lintel.core.search import build_indexed_filter, has_trigram, split_search_words
from lintel.sites.models import Site
from lintel.visits.identity import build_identifier_key, split_name_parts
from lintel.visits.models import Visit
from lintel.visits.queries import exclude_cancelled_visits, select_visits

MAX_SUGGESTION_COUNT = 8
# Bounds the work for a common name. A longer `search` finds older visits.
MAX_CANDIDATE_COUNT = 100


def suggest_visitors(site: Site, search: str) -> list[Visit]:
    """Return the latest visit of each visitor who matches `search`, most recent first."""
    words = split_search_words(search)
    if not has_trigram(words):
        return []

    candidates = (
        exclude_cancelled_visits(Visit.objects.filter(build_indexed_filter(words), site=site))
        .order_by("-current_until", "-id")
        .values_list("id", "visitor_name", "document")
    )
    visit_ids_by_visitor: dict[tuple[str, ...], UUID] = {}
    for visit_id, visitor_name, document in candidates[:MAX_CANDIDATE_COUNT]:
        visit_ids_by_visitor.setdefault(build_visitor_key(visitor_name, document), visit_id)
        if len(visit_ids_by_visitor) == MAX_SUGGESTION_COUNT:
            break
    latest_visits = select_visits().filter(id__in=visit_ids_by_visitor.values())
    return list(latest_visits.order_by("-current_until", "-id"))


def build_visitor_key(visitor_name: str, document: str) -> tuple[str, ...]:
    """Return a key that identifies one visitor. `document` distinguishes equal names."""
    return (build_identifier_key(document), *sorted(split_name_parts(visitor_name)))
