from django.contrib.admin import apps as admin_apps


class ConsoleAdminConfig(admin_apps.AdminConfig):
    """Installs django.contrib.admin with ConsoleSite as `admin.site`."""

    default = False
    default_site = "lintel.console.admin_site.ConsoleSite"
