from lintel.visits.models.parking import ParkingAssignment, ParkingSpace
from lintel.visits.models.visit import MAX_VISIT_DURATION, ParkingIssue, Visit

__all__ = ["MAX_VISIT_DURATION", "ParkingAssignment", "ParkingIssue", "ParkingSpace", "Visit"]
