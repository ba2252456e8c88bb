{% extends "portal/base_centered.html" %}
{% load i18n %}
{% block content %}
  <h1>{% if resident.receives_mail %}{% translate "Emails are on" %}{% else %}{% translate "Emails are off" %}{% endif %}</h1>
  <form method="post" class="stack">{% include "portal/includes/mail_subscription.html" %}</form>
{% endblock %}
