{% load i18n %}
<section class="card pass">
  <span class="badge {{ visitor_pass.status }}">{{ visitor_pass.status.label }}</span>
  <h1>{{ visit.visitor_name }}</h1>
  <p>
    {% if visitor_pass.status == "valid" %}
      {% translate "Show this code at the desk." %}
    {% elif visitor_pass.status == "early" %}
      {% blocktranslate with start=visit.start_at|date:"D j M, H:i" %}This pass is valid from {{ start }}.{% endblocktranslate %}
    {% elif visitor_pass.status == "expired" %}
      {% translate "This pass has expired. A new visit needs a new invitation." %}
    {% elif visitor_pass.status == "cancelled" %}
      {% translate "This invitation was cancelled, so its pass no longer works." %}
    {% else %}
      {% translate "This pass has already been used. Each pass is good for one entry." %}
    {% endif %}
  </p>
  {% if visitor_pass.is_redeemable %}
    <img src="{{ visitor_pass.qr_code_uri }}" alt="{% translate 'QR code of the pass' %}" width="232" height="232">
    <p class="pass-code" translate="no">{{ visit.pass_code }}</p>
  {% endif %}
  {% if visitor_pass.is_redeemable or visit.state == "inside" %}
    <dl>
      <dt>{% translate "Where" %}</dt>
      <dd>{% include "portal/includes/unit_label.html" with unit=visit.unit %}</dd>
      <dt>{% translate "When" %}</dt>
      <dd>{% include "portal/includes/visit_times.html" %}</dd>
      {% if visit.needs_parking %}
        <dt>{% translate "Vehicle" %}</dt>
        <dd>{% include "portal/includes/parking.html" %}</dd>
      {% endif %}
    </dl>
  {% endif %}
</section>
