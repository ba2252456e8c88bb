from lintel.visits.models.authorization import RecurringAuthorization, Weekday
from lintel.visits.models.deny_list import DenyListEntry, DenyListMatch
from lintel.visits.models.parking import ParkingAssignment, ParkingSpace
from lintel.visits.models.visit import MAX_VISIT_DURATION, ParkingIssue, Visit

__all__ = [
    "MAX_VISIT_DURATION",
    "DenyListEntry",
    "DenyListMatch",
    "ParkingAssignment",
    "ParkingIssue",
    "ParkingSpace",
    "RecurringAuthorization",
    "Visit",
    "Weekday",
]
