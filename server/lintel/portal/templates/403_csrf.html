{% extends "portal/base_error.html" %}
{% load i18n %}
{% block explanation %}
  <h1>{% translate "That page was out of date" %}</h1>
  <p>{% translate "Nothing was saved. Go back, reload the page and try again. Your browser must allow cookies." %}</p>
{% endblock %}
