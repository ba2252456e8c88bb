{% extends "portal/base_centered.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "We can't find that page" %}</h1>
  <p>{% translate "Check that you opened the whole link, or ask for a new one." %}</p>
  <a class="button secondary" href="{% url 'portal-home' %}">{% translate "Go to the home page" %}</a>
{% endblock %}
