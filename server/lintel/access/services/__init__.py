from lintel.access.services.access_points import find_linked_access_point, save_access_point
from lintel.access.services.events import record_access_event

__all__ = ["find_linked_access_point", "record_access_event", "save_access_point"]
