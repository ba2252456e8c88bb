{% extends "unfold/layouts/unauthenticated.html" %}
{% load unfold %}

{% block content %}
  <div class="console-stack">
    <div class="console-row">
      <img src="{{ site_icon }}" alt="" width="48" height="48">
      <span class="console-heading">{{ site_title }}</span>
    </div>
    <h1 class="console-heading">{% block heading %}{{ title }}{% endblock %}</h1>
    {% block page %}
      <form method="post">
        {% csrf_token %}
        {% block introduction %}{% endblock %}
        {% include "unfold/helpers/messages/error.html" with errors=form.non_field_errors %}
        {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
        {% block submit %}{% endblock %}
      </form>
    {% endblock %}
    {% block links %}{% endblock %}
  </div>
{% endblock %}
