{% extends "accounts/page.html" %}
{% load i18n unfold %}

{% block heading %}{% if validlink %}{{ title }}{% else %}{% translate "This link no longer works" %}{% endif %}{% endblock %}

{% block page %}
  {% if validlink %}
    {{ block.super }}
  {% else %}
    <p>{% translate "It has expired or was already used." %}</p>
    <a class="console-link" href="{% url 'password-reset' %}">{% translate "Get a new link" %}</a>
  {% endif %}
{% endblock %}

{% block introduction %}<p class="console-paragraph">{{ form.user.email }}</p>{% endblock %}

{% block submit %}
  {% component "unfold/components/button.html" with submit=1 class="w-full" %}{% translate "Save password" %}{% endcomponent %}
{% endblock %}
