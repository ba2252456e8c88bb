{% extends "portal/base.html" %}
{% load i18n %}
{% block title %}{% include "portal/includes/unit_label.html" %}{% endblock %}
{% block content %}
  <section class="hero stack">
    <h1>{% translate "Expecting someone?" %}</h1>
    <p>{% translate "Send them a pass and the desk lets them in with one scan." %}</p>
    <a class="button" href="{% url 'portal-new-invitation' unit.id %}">{% translate "Invite a visitor" %}</a>
  </section>

  <h2>{% translate "Invitations" %}</h2>
  {% for visitor_pass in passes %}
    {% with visit=visitor_pass.visit %}
      <a class="card" href="{% url 'portal-invitation' unit.id visit.id %}">
        <div class="card-title">
          <strong>{{ visit.visitor_name }}</strong>
          <span class="badge {{ visitor_pass.status }}">{{ visitor_pass.status.label }}</span>
        </div>
        <p>{% include "portal/includes/visit_times.html" %}</p>
        {% if visit.needs_parking %}<p>{% include "portal/includes/parking.html" %}</p>{% endif %}
      </a>
    {% endwith %}
  {% empty %}
    <p class="empty">{% translate "You are not expecting anyone." %}</p>
  {% endfor %}

  <h2>{% translate "Packages at the desk" %}</h2>
  {% for package in packages %}
    <div class="card">
      <strong>{% if package.carrier %}{{ package.carrier }}{% else %}{% translate "Package" %}{% endif %}</strong>
      {% if package.description %}<p>{{ package.description }}</p>{% endif %}
      <p>{% blocktranslate with received_at=package.received_at|date:"D j M, H:i" %}Arrived {{ received_at }}{% endblocktranslate %}</p>
    </div>
  {% empty %}
    <p class="empty">{% translate "Nothing is waiting for you." %}</p>
  {% endfor %}

  <h2>{% translate "Emails" %}</h2>
  <form method="post" action="{% url 'portal-mail-subscription' unit.id %}" class="card stack">
    {% csrf_token %}
    {% include "portal/includes/mail_subscription.html" %}
  </form>
{% endblock %}
{% block footer %}
  {% if unit_count > 1 %}<a class="link" href="{% url 'portal-home' %}">{% translate "Switch unit" %}</a>{% endif %}
  {% include "portal/includes/sign_out.html" %}
{% endblock %}
