{% extends "portal/base_centered.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Too many attempts" %}</h1>
  <p>{% translate "Please wait a few minutes and try again." %}</p>
  <a class="button secondary" href="{{ request.path }}">{% translate "Try again" %}</a>
{% endblock %}
