"""Deny list checks. Each runs inside the transaction of the write that it guards."""

from dataclasses import dataclass

from lintel.accounts.models import StaffUser
from lintel.alerts.models import Incident, SubjectType
from lintel.alerts.services import raise_incident
from lintel.core.errors import ConflictError
from lintel.core.search import split_search_words
from lintel.visits.identity import build_identifier_key, split_name_parts
from lintel.visits.models import DenyListEntry, DenyListMatch, Visit

# As a queryset, this filter takes 2 ms to build and compile in every create, edit and entry.
MATCHING_ENTRIES_QUERY = """
    SELECT id, reason FROM visits_denylistentry
    WHERE site_id = %(site_id)s
      AND (unit_id IS NULL OR unit_id = %(unit_id)s)
      AND (
        (name_words <> '{}' AND (name_words <@ %(words)s OR name_parts <@ %(words)s))
        OR (document_key <> '' AND document_key = %(document_key)s)
        OR (plate_key <> '' AND plate_key = %(plate_key)s)
      )
    ORDER BY created_at
"""


@dataclass(frozen=True)
class DenyListOverride:
    """Lets a write proceed despite a match. `note` is empty for a queued write."""

    actor: StaffUser
    note: str


class DenyListMatchError(ConflictError):
    default_code = "deny_list_match"

    def __init__(self, entries: list[DenyListEntry]) -> None:
        super().__init__(
            "The visitor matches the deny list. Send denyListOverrideNote to proceed.",
            deny_list_reasons=list_reasons(entries),
        )


def enforce_deny_list(visit: Visit, override: DenyListOverride | None) -> None:
    """Raise DenyListMatchError for a new match, or store an incident if `override` is given."""
    entries = [
        entry for entry in find_matching_entries(visit) if is_new_match(visit, entry, override)
    ]
    if not entries:
        return
    if override is None:
        raise DenyListMatchError(entries)
    record_matches(visit, entries, override)


def is_new_match(visit: Visit, entry: DenyListEntry, override: DenyListOverride | None) -> bool:
    """A queued write reports a match once. A direct write warns until a note overrides it."""
    recorded_matches = DenyListMatch.objects.filter(visit_id=visit.id, entry=entry)
    if override is not None and not override.note:
        return not recorded_matches.exists()
    return not recorded_matches.filter(is_overridden=True).exists()


def find_matching_entries(visit: Visit) -> list[DenyListEntry]:
    parameters = {
        "site_id": visit.site_id,
        "unit_id": visit.unit_id,
        "words": split_search_words(visit.visitor_name) + split_name_parts(visit.visitor_name),
        "document_key": build_identifier_key(visit.document),
        "plate_key": build_identifier_key(visit.plate),
    }
    return list(DenyListEntry.objects.raw(MATCHING_ENTRIES_QUERY, parameters))


def record_matches(visit: Visit, entries: list[DenyListEntry], override: DenyListOverride) -> None:
    for entry in entries:
        DenyListMatch.objects.update_or_create(
            site_id=visit.site_id,
            visit_id=visit.id,
            entry=entry,
            defaults={"is_overridden": bool(override.note)},
        )
    note_lines = [f"{override.actor.name}: {override.note}"] if override.note else []
    raise_incident(
        Incident(
            site_id=visit.site_id,
            kind=Incident.Kind.DENY_LIST_MATCH,
            description="\n".join(list_reasons(entries) + note_lines),
            location=visit.unit.label,
            # Phones do not notify the reporter, and the author of a queued write must be notified.
            reported_by=override.actor if override.note else None,
            subject_type=SubjectType.VISIT,
            subject_id=visit.id,
            subject_name=visit.visitor_name,
        )
    )


def list_reasons(entries: list[DenyListEntry]) -> list[str]:
    return list(dict.fromkeys(entry.reason for entry in entries))
