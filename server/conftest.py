pytest_plugins = [
    "tests.support.accounts",
    "tests.support.environment",
    "tests.support.intercoms",
    "tests.support.servers",
]
