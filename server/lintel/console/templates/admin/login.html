{% extends "accounts/page.html" %}
{% load i18n unfold %}

{% block heading %}{% translate "Sign in to the admin console" %}{% endblock %}

{% block submit %}
  {% component "unfold/components/button.html" with submit=1 class="w-full" %}{% translate "Sign in" %}{% endcomponent %}
{% endblock %}

{% block links %}
  <a class="console-link" href="{% url 'password-reset' %}">{% translate "Forgot your password?" %}</a>
{% endblock %}
