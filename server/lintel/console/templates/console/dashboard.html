{% extends "admin/base_site.html" %}
{% load i18n unfold %}

{% block content %}
  {% url "admin:visits_visit_changelist" as visits_url %}
  {% url "admin:visits_parkingspace_changelist" as spaces_url %}
  {% url "admin:packages_package_changelist" as packages_url %}
  {% url "admin:calls_calllog_changelist" as calls_url %}
  {% url "admin:alerts_incident_changelist" as incidents_url %}

  <div class="console-stack">
    <div class="console-counts">
      {% include "sites/count_card.html" with label=_("Visits today") count=counts.visits_today url=visits_url %}
      {% include "sites/count_card.html" with label=_("Inside now") count=counts.visitors_inside url=visits_url|add:"?state__exact=inside" %}
      {% include "sites/count_card.html" with label=_("Spaces in use") count=counts.assigned_spaces url=spaces_url %}
      {% include "sites/count_card.html" with label=_("Packages waiting") count=counts.pending_packages url=packages_url|add:"?state__exact=received" %}
      {% include "sites/count_card.html" with label=_("Missed calls today") count=counts.missed_calls url=calls_url %}
      {% include "sites/count_card.html" with label=_("Open incidents") count=counts.open_incidents url=incidents_url %}
    </div>

    {% component "unfold/components/card.html" with title=_("Offline devices") %}
      {% for device, device_url in offline_devices %}
        <div class="console-row">
          <span class="console-row-icon" aria-hidden="true"><span class="material-symbols-outlined">wifi_off</span></span>
          <div class="console-row-text">
            <a class="console-link" href="{{ device_url }}">{{ device.name }}</a>
            {% if device.credentials_rejected %}
              <p>{% translate "Password rejected" %}</p>
            {% elif device.offline_since %}
              <p>{% blocktranslate with time=device.offline_since|date:"DATETIME_FORMAT" %}Offline since {{ time }}{% endblocktranslate %}</p>
            {% endif %}
          </div>
        </div>
      {% empty %}
        <p>{% translate "No door, camera or intercom is offline." %}</p>
      {% endfor %}
    {% endcomponent %}

    <div class="console-charts">
      {% include "console/chart_card.html" with chart_title=_("Visits per day") chart=visit_chart %}
      {% include "console/chart_card.html" with chart_title=_("Parking spaces assigned per day") chart=parking_chart %}
    </div>
  </div>
{% endblock %}
