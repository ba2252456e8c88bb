{% extends "portal/base_error.html" %}
{% load i18n %}
{% block explanation %}
  <h1>{% translate "You can't open this page" %}</h1>
  <p>{% translate "Your account does not have access to it." %}</p>
{% endblock %}
