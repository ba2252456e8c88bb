{% load i18n unfold %}
{% component "unfold/components/card.html" with title=chart_title %}
  {% if chart %}
    {% component "unfold/components/chart/bar.html" with data=chart options=chart_options height=260 %}{% endcomponent %}
  {% else %}
    <p>{% translate "None in the last two weeks." %}</p>
  {% endif %}
{% endcomponent %}
