import django_stubs_ext

from config.settings.environment import BASE_DIR

# Makes Django's generic classes subscriptable at runtime, as in ModelAdmin[Visit].
django_stubs_ext.monkeypatch()

INSTALLED_APPS = [
    "daphne",
    "lintel.console",
    "unfold.apps.BasicAppConfig",
    "lintel.console.apps.ConsoleAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "axes",
    "drf_spectacular",
    "lintel.core",
    "lintel.sites",
    "lintel.accounts",
    "lintel.units",
    "lintel.alerts",
    "lintel.devices",
    "lintel.cameras",
    "lintel.access",
    "lintel.visits",
    "lintel.packages",
    "lintel.calls",
    "lintel.portal",
    "lintel.shifts",
]

MIDDLEWARE = [
    "lintel.core.request_ids.RequestIdMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
    # Keep a synchronous middleware last. Django then runs the whole chain in one thread instead
    # of switching threads for each hook.
    "lintel.core.middleware.ServerTimeMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español")]
LOCALE_PATHS = [BASE_DIR / "locale"]
