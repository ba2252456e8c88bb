{% extends "portal/base_error.html" %}
{% load i18n %}
{% block explanation %}
  <h1>{% translate "Something went wrong" %}</h1>
  <p>{% translate "The problem is on our side. Go back and try again in a moment." %}</p>
{% endblock %}
