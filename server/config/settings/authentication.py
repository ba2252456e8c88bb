from datetime import timedelta

AUTH_USER_MODEL = "accounts.StaffUser"

AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    # Returns inactive users too, so that sign_in() can tell them from a wrong password.
    "django.contrib.auth.backends.AllowAllUsersModelBackend",
]

AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 10},
    },
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

# Applies to invitations and to reset links.
PASSWORD_RESET_TIMEOUT = int(timedelta(days=3).total_seconds())

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # The StaffSession row limits a refresh token's life, so that it never expires mid-shift.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=3650),
}

AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=5)
AXES_LOCKOUT_PARAMETERS = [["username", "ip_address"]]
AXES_USERNAME_FORM_FIELD = "username"
AXES_USERNAME_CALLABLE = "lintel.accounts.lockout.get_lockout_username"
AXES_LOCKOUT_CALLABLE = "lintel.accounts.lockout.render_lockout"
AXES_RESET_ON_SUCCESS = True
AXES_RESET_COOL_OFF_ON_FAILURE_DURING_LOCKOUT = False
AXES_DISABLE_ACCESS_LOG = True
AXES_ENABLE_ADMIN = False
