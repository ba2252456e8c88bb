from typing import Any

LOGIN_REDIRECT_URL = "admin:index"
LOGOUT_REDIRECT_URL = "admin:login"
FORMAT_MODULE_PATH = "lintel.console.formats"

UNFOLD: dict[str, Any] = {
    "SITE_TITLE": "Lintel",
    "SITE_HEADER": "Lintel",
    "SITE_SUBHEADER": "lintel.console.branding.get_site_name",
    "SITE_ICON": "lintel.console.branding.get_icon_url",
    "SITE_FAVICONS": [
        {"rel": "icon", "type": "image/svg+xml", "href": "lintel.console.branding.get_icon_url"}
    ],
    "SITE_URL": None,
    "STYLES": ["lintel.console.branding.get_stylesheet_url"],
    "SHOW_LANGUAGES": True,
    "LANGUAGES": {"action": "lintel.console.navigation.get_language_url"},
    "SIDEBAR": {"navigation": "lintel.console.navigation.build_navigation"},
    "BORDER_RADIUS": "10px",
    "COLORS": {
        "base": {
            "50": "#F9FAFB",
            "100": "#F3F4F6",
            "200": "#E5E7EB",
            "300": "#C4C0D0",
            "400": "#A09BB0",
            "500": "#636A78",
            "600": "#4B5563",
            "700": "#453D5A",
            "800": "#332D44",
            "900": "#1E1A29",
            "950": "#14111C",
        },
        "primary": {
            "50": "#F7F4FE",
            "100": "#EEEAFD",
            "200": "#E6DFFC",
            "300": "#D2C5FA",
            "400": "#BFACF7",
            "500": "#AC94F4",
            "600": "#7248B3",
            "700": "#5F3A99",
            "800": "#4B2F7A",
            "900": "#382D55",
            "950": "#2C2440",
        },
    },
}
