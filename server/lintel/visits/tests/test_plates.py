import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from lintel.visits.plates import is_valid_plate, normalize_plate


@pytest.mark.parametrize(
    ("plate", "expected"),
    [
        ("ab-12 cd", "AB12CD"),
        ("BB·BB·10", "BBBB10"),
        ("gö–ab 123", "GÖAB123"),
        ("GO\u0308.AB.1", "GÖAB1"),
    ],
)
def test_plate_norm_is_uppercase_without_separators(plate, expected):
    assert normalize_plate(plate) == expected


@pytest.mark.parametrize("plate", ["", "A-B-1", "ABCDE123456", "AB_12", "AB/12"])
def test_invalid_plate_is_rejected(plate):
    assert not is_valid_plate(plate)


@settings(derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(st.from_regex(r"[A-Z0-9]{4,10}", fullmatch=True), st.sampled_from(" -.·—"))
def test_case_and_separators_do_not_change_plate_norm(plate_norm, separator):
    assert normalize_plate(separator.join(plate_norm.lower())) == plate_norm
