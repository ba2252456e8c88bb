{% extends "portal/base.html" %}
{% load i18n %}
{% block header_icon %}
  <a class="back" href="{% url 'portal-unit' unit.id %}" aria-label="{% translate 'Back' %}">
    <svg viewBox="0 0 24 24" width="24" height="24" fill="none" stroke="currentColor" stroke-width="2" aria-hidden="true"><path d="M20 12H5m7-7-7 7 7 7"/></svg>
  </a>
{% endblock %}
