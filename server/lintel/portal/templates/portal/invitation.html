{% extends "portal/base_subpage.html" %}
{% load i18n %}
{% block title %}{{ visit.visitor_name }}{% endblock %}
{% block content %}
  {% include "portal/includes/pass_card.html" %}
  {% if visitor_pass.is_redeemable %}
    <a class="button" id="share-pass" href="{{ visitor_pass.url }}" aria-live="polite"
       data-share-text="{% blocktranslate with site_name=site.name %}Your visitor pass for {{ site_name }}{% endblocktranslate %}"
       data-copied-label="{% translate 'Link copied' %}">{% translate "Share pass" %}</a>
    <details>
      <summary class="link">{% translate "Cancel invitation" %}</summary>
      <form method="post" action="{% url 'portal-cancel-invitation' unit.id visit.id %}" class="card stack">
        {% csrf_token %}
        <p>{% translate "The pass stops working and any parking space is released." %}</p>
        <button class="button danger">{% translate "Yes, cancel it" %}</button>
      </form>
    </details>
  {% else %}
    <a class="button" href="{% url 'portal-new-invitation' unit.id %}">{% translate "Invite a visitor" %}</a>
  {% endif %}
{% endblock %}
