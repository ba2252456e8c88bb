{% extends "admin/base_site.html" %}
{% load i18n unfold %}

{% block content %}
  <div class="console-stack">
    <h2 class="console-heading">{{ title }}</h2>
    <div class="console-counts">
      {% include "sites/count_card.html" with label=_("New units") count=plan.new_units|length %}
      {% include "sites/count_card.html" with label=_("New residents") count=plan.new_residents|length %}
      {% include "sites/count_card.html" with label=_("Updated residents") count=plan.updated_residents|length %}
      {% if plan.restored_units %}
        {% include "sites/count_card.html" with label=_("Removed units that come back") count=plan.restored_units|length %}
      {% endif %}
    </div>
    {% if ignored_columns %}
      <p>{% translate "These columns are not imported:" %} <strong>{{ ignored_columns|join:", " }}</strong></p>
    {% endif %}
    <form method="post" class="console-buttons">
      {% csrf_token %}
      <input type="hidden" name="preview_id" value="{{ preview_id }}">
      {% component "unfold/components/button.html" with submit=1 %}{% translate "Import" %}{% endcomponent %}
      {% component "unfold/components/button.html" with href=request.path variant="default" %}{% translate "Choose another file" %}{% endcomponent %}
    </form>
    <div>{% include "units/roster_table.html" with table=entry_table %}</div>
  </div>
{% endblock %}
