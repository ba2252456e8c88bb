import pytest

from lintel.access.models import AccessEvent, AccessPoint
from lintel.access.tasks import review_door_openings
from lintel.access.tests.fake_controller import Reply


@pytest.fixture(autouse=True)
def enable_derivation(clock, access_point):
    AccessPoint.objects.update(reports_every_unlock=True)


@pytest.fixture
def count_forced_events(clock):
    def count_after_review():
        clock.shift(2)
        review_door_openings()
        return AccessEvent.objects.filter(kind="forced").count()

    return count_after_review


def test_opening_without_unlock_is_forced(post_event, count_forced_events):
    post_event("door_opened")

    assert count_forced_events() == 1


def test_opening_is_reviewed_once(post_event, count_forced_events):
    post_event("door_opened")
    count_forced_events()

    assert count_forced_events() == 1


def test_door_with_unreported_unlocks_is_never_forced(post_event, count_forced_events):
    AccessPoint.objects.update(reports_every_unlock=False)

    post_event("door_opened")

    assert count_forced_events() == 0


@pytest.mark.parametrize("kind", ["unlock", "exit_request"])
@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(40, 0), (41, 1)])
def test_unlock_authorizes_opening_for_40_seconds(
    post_event, clock, count_forced_events, kind, delay_seconds, expected_count
):
    post_event(kind)
    clock.shift(delay_seconds)

    post_event("door_opened")

    assert count_forced_events() == expected_count


def test_exit_request_can_arrive_after_opening(post_event, clock, count_forced_events):
    post_event("door_opened")
    clock.shift(1)
    review_door_openings()

    post_event("exit_request")

    assert count_forced_events() == 0


@pytest.mark.parametrize(
    ("reply", "expected_count"),
    [
        pytest.param(Reply({"result": "ok"}), 0, id="confirmed"),
        pytest.param(Reply(status=502), 0, id="unconfirmed"),
        pytest.param(Reply({"result": "failed"}), 1, id="refused"),
    ],
)
def test_open_command_authorizes_opening_unless_refused(
    controller, post_open, post_event, count_forced_events, reply, expected_count
):
    controller.reply = reply
    post_open()

    post_event("door_opened")

    assert count_forced_events() == expected_count


def test_contact_bounce_on_closing_is_not_forced(post_event, clock, count_forced_events):
    post_event("door_closed")
    clock.shift(0.5)

    post_event("door_opened")

    assert count_forced_events() == 0


def test_closing_does_not_authorize_earlier_opening(post_event, clock, count_forced_events):
    post_event("door_opened")
    clock.shift(0.5)

    post_event("door_closed")

    assert count_forced_events() == 1
