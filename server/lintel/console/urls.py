from django.urls import path

from lintel.console.views import SiteSetupView

urlpatterns = [path("sites/<uuid:pk>/setup", SiteSetupView.as_view(), name="sites-setup")]
