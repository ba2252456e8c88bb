REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["lintel.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": [
        "rest_framework.permissions.IsAuthenticated",
        "lintel.sites.permissions.HasConfiguredSite",
    ],
    "DEFAULT_PARSER_CLASSES": ["lintel.core.parsers.JSONObjectParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "lintel.core.pagination.ForwardCursorPagination",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "lintel.core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "lintel.core.exception_handler.handle_exception",
    "URL_FORMAT_OVERRIDE": None,
    # An error message can quote input that holds a lone surrogate, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Lintel API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
    ],
}
