{% load i18n unfold %}
<div class="console-buttons console-note">
  {% component "unfold/components/button.html" with submit=1 name="_test_connection" variant="default" icon="network_check" %}{% translate "Test connection" %}{% endcomponent %}
  <span>{% translate "Saves this page and checks the device. It never opens a door." %}</span>
</div>
