{% extends "portal/base_centered.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Choose a unit" %}</h1>
  {% for resident in residents %}
    <a class="card" href="{% url 'portal-unit' resident.unit_id %}">
      <strong>{% include "portal/includes/unit_label.html" with unit=resident.unit %}</strong>
      <p>{{ resident.site.name }}</p>
    </a>
  {% endfor %}
{% endblock %}
{% block footer %}{% include "portal/includes/sign_out.html" %}{% endblock %}
