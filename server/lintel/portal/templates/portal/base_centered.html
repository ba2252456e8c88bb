{% extends "portal/base.html" %}
{% load static %}
{% block body_class %}centered{% endblock %}
{% block header %}
  <header><img src="{% static 'portal/logo.svg' %}" alt="Lintel" width="76" height="76"></header>
{% endblock %}
