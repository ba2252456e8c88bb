{% extends "accounts/page.html" %}
{% load i18n unfold %}

{% block introduction %}
  <p class="console-paragraph">{% translate "We will email you a link to set a new one." %}</p>
{% endblock %}

{% block submit %}
  {% component "unfold/components/button.html" with submit=1 class="w-full" %}{% translate "Send the link" %}{% endcomponent %}
{% endblock %}
