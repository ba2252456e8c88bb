from lintel.core.routers import build_routes
from lintel.packages.views import PackageViewSet

urlpatterns = build_routes("packages", PackageViewSet)
