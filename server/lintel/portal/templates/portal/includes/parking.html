{% load i18n %}
<span class="plate">{{ visit.plate_norm }}</span>
{% if visit.parking_space %}
  {% blocktranslate with space_label=visit.parking_space.label %}Space {{ space_label }}{% endblocktranslate %}
{% elif visit.parking_issue != "none" %}
  <span class="badge warning">{% translate "No space reserved" %}</span>
{% endif %}
