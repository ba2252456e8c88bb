"""Compares parking assignment with a reference model that tracks each space's occupied hours."""

from datetime import datetime, timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from lintel.units.tests.factories import UnitFactory
from lintel.visits.services.parking import ParkingConflictError
from lintel.visits.services.registration import create_visit
from lintel.visits.tests.factories import ParkingSpaceFactory, VisitFactory

FIRST_HOUR = datetime.fromisoformat("2027-03-02T00:00:00Z")
SPACE_LABELS = ["V2", "V10"]

hour_ranges = st.builds(
    lambda start, duration: range(start, start + duration), st.integers(0, 8), st.integers(1, 4)
)


def compute_expected_labels(intervals):
    occupied_hours = {label: set() for label in SPACE_LABELS}
    labels = []
    for hours in intervals:
        free_labels = (label for label in SPACE_LABELS if occupied_hours[label].isdisjoint(hours))
        label = next(free_labels, None)
        if label is not None:
            occupied_hours[label].update(hours)
        labels.append(label)
    return labels


def request_space(unit, hours):
    visit = VisitFactory.build(
        site=unit.site,
        unit=unit,
        start_at=FIRST_HOUR + timedelta(hours=hours.start),
        end_at=FIRST_HOUR + timedelta(hours=hours.stop),
        needs_parking=True,
        plate="AB12CD",
    )
    try:
        return create_visit(visit).parking_space.label
    except ParkingConflictError:
        return None


def request_spaces_at_new_site(intervals):
    unit = UnitFactory()
    for label in SPACE_LABELS:
        ParkingSpaceFactory(site=unit.site, label=label)
    return [request_space(unit, hours) for hours in intervals]


# Examples share the `db` fixture's transaction, which is safe because each has its own site.
@settings(
    max_examples=40,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(intervals=st.lists(hour_ranges, min_size=2, max_size=8))
def test_each_interval_gets_first_space_without_overlap(db, intervals):
    assert request_spaces_at_new_site(intervals) == compute_expected_labels(intervals)
