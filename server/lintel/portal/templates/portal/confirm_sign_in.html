{% extends "portal/base_centered.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Welcome home" %}</h1>
  <p>{% blocktranslate %}You are signing in as {{ email }}.{% endblocktranslate %}</p>
  <form method="post">
    {% csrf_token %}
    <button class="button">{% translate "Sign in" %}</button>
  </form>
{% endblock %}
