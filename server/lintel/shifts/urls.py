from lintel.core.routers import build_routes
from lintel.shifts.views import ShiftNoteViewSet

urlpatterns = build_routes("shift-notes", ShiftNoteViewSet)
