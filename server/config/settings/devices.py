from config.settings.environment import env

# Fernet keys. The first encrypts; all of them decrypt, which allows rotation.
DEVICE_CREDENTIAL_KEYS: list[str] = env.list("DEVICE_CREDENTIAL_KEYS")

# The default is one second below the app's timeout, so that the app receives the result.
CONTROLLER_TIMEOUT_SECONDS: float = env.float("CONTROLLER_TIMEOUT_SECONDS", default=7)
