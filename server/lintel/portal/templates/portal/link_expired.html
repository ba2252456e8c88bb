{% extends "portal/base_centered.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "This link no longer works" %}</h1>
  <p>{% translate "It has expired or has already been used." %}</p>
  <a class="button" href="{% url 'portal-sign-in' %}">{% translate "Get a new link" %}</a>
{% endblock %}
