from django.contrib import admin
from django.urls import path
from django.views.generic import RedirectView

from lintel.console.views import SiteSetupView

urlpatterns = [
    path("sites/<uuid:pk>/setup", SiteSetupView.as_view(), name="sites-setup"),
    path("console/", admin.site.urls),
    path("", RedirectView.as_view(pattern_name="admin:index"), name="console-redirect"),
]
