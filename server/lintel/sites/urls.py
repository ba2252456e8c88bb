from lintel.core.routers import build_routes
from lintel.sites.views import SiteViewSet

urlpatterns = build_routes("sites", SiteViewSet)
