from django_filters import rest_framework as filters


class AccessEventFilter(filters.FilterSet):
    visitId = filters.UUIDFilter(field_name="visit_id")
