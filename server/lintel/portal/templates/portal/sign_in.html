{% extends "portal/base_centered.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Welcome home" %}</h1>
  <p>{% translate "Invite visitors and see your packages. Enter the email address that your building has for you." %}</p>
  <form method="post" class="stack">
    {% csrf_token %}
    {% include "portal/includes/field.html" with field=form.email %}
    <button class="button">{% translate "Email me a sign-in link" %}</button>
  </form>
{% endblock %}
