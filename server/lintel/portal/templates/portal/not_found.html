{% extends "portal/base_error.html" %}
{% load i18n %}
{% block explanation %}
  <h1>{% translate "We can't find that page" %}</h1>
  <p>{% translate "Check that you opened the whole link, or ask for a new one." %}</p>
{% endblock %}
