{% extends "portal/base_centered.html" %}
{% load i18n %}
{% block content %}
  <h1>{% translate "Check your email" %}</h1>
  <p>{% blocktranslate %}If your building has {{ email }} on its list, a sign-in link is on its way. It expires in {{ lifetime_minutes }} minutes.{% endblocktranslate %}</p>
  <p>{% translate "Nothing arrived? Look in your spam folder, or ask the desk which address they have." %}</p>
  <a class="button secondary" href="{% url 'portal-sign-in' %}">{% translate "Use another address" %}</a>
{% endblock %}
