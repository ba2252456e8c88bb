from config.settings.environment import env

# Fernet keys. The first encrypts; all of them decrypt, which allows rotation.
DEVICE_CREDENTIAL_KEYS: list[str] = env.list("DEVICE_CREDENTIAL_KEYS")
