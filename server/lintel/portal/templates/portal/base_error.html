{% extends "portal/base_centered.html" %}
{# Also serves the console. Django renders 500.html without `request` or a CSRF token. #}
{% load i18n %}
{% block title %}{% translate "Error" %}{% endblock %}
{% block content %}
  {% block explanation %}{% endblock %}
  {% if request %}
    {% url "portal-home" as portal_url %}
    <a class="button secondary" href="{% if portal_url in request.path %}{{ portal_url }}{% else %}/{% endif %}">{% translate "Go to the home page" %}</a>
  {% endif %}
{% endblock %}
{% block language_form %}{% if request %}{{ block.super }}{% endif %}{% endblock %}
