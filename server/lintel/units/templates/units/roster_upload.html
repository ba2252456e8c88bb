{% extends "sites/form_page.html" %}
{% load i18n unfold %}

{% block before_form %}
  {% if error_table.rows %}
    <div role="alert">
      {% include "unfold/helpers/messages/error.html" with error=_("Nothing was imported. Correct these rows and choose the file again.") %}
      {% include "units/roster_table.html" with table=error_table %}
    </div>
  {% endif %}
{% endblock %}

{% block after_form %}
  {% component "unfold/components/card.html" with title=_("Preparing the list") %}
    <ul class="console-bullets">
      <li>{% translate "Use one row per resident, with the columns Unit, Name, Email and Phone. Only Unit is required." %}</li>
      <li>{% translate "A list exported from another program usually works as it is." %}</li>
      <li>{% translate "You can import again at any time. New people are added, emails and phones are updated, and nobody is removed." %}</li>
    </ul>
    {% component "unfold/components/button.html" with href="?template" variant="default" icon="download" %}{% translate "Download the template" %}{% endcomponent %}
  {% endcomponent %}
{% endblock %}
