{% load i18n unfold %}
{% component "unfold/components/table.html" with table=table %}{% endcomponent %}
{% if table.omitted_row_count %}
  <p class="console-note">
    {% blocktranslate with total=table.omitted_row_count %}Rows not shown: {{ total }}.{% endblocktranslate %}
  </p>
{% endif %}
