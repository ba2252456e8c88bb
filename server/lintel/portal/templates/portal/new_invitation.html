{% extends "portal/base_subpage.html" %}
{% load i18n %}
{% block title %}{% translate "Invite a visitor" %}{% endblock %}
{% block content %}
  <h1>{% translate "Invite a visitor" %}</h1>
  <form method="post" class="stack">
    {% csrf_token %}
    {# The Enter key activates a form's first button, which must not be "Save without parking". #}
    <button class="default-submit" tabindex="-1" aria-hidden="true"></button>
    {{ form.non_field_errors }}
    {% if parking_issue %}{% include "portal/includes/parking_warning.html" %}{% endif %}
    <div class="card stack">
      {% include "portal/includes/field.html" with field=form.visitor_name %}
      {% include "portal/includes/field.html" with field=form.reason %}
    </div>
    <div class="card stack">
      {% include "portal/includes/field.html" with field=form.start_at %}
      {% include "portal/includes/field.html" with field=form.duration_hours %}
    </div>
    <div class="card stack">
      <label class="toggle">{{ form.needs_parking.label }} {{ form.needs_parking }}</label>
      {% include "portal/includes/field.html" with field=form.plate %}
    </div>
    <button class="button">{% translate "Create pass" %}</button>
  </form>
{% endblock %}
