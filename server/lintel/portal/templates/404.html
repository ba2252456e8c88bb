{% extends "portal/not_found.html" %}
