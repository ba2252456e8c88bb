from django.urls import include, path

urlpatterns = [
    path("", include("lintel.core.urls")),
    path("", include("lintel.accounts.urls")),
    path("", include("lintel.visits.urls")),
    path("", include("lintel.packages.urls")),
    path("", include("lintel.access.urls")),
    path("", include("lintel.alerts.urls")),
    path("", include("lintel.cameras.urls")),
    path("", include("lintel.calls.urls")),
    path("", include("lintel.units.urls")),
    path("", include("lintel.sites.urls")),
    path("", include("lintel.shifts.urls")),
    path("", include("lintel.portal.urls")),
    path("", include("lintel.console.urls")),
]

handler404 = "lintel.core.views.render_not_found"
handler500 = "lintel.core.views.render_server_error"
