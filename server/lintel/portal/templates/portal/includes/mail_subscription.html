{% load i18n %}
{% if resident.receives_mail %}
  <p>{% blocktranslate with unit_label=resident.unit.label %}We email you when a visitor or a package arrives for unit {{ unit_label }}.{% endblocktranslate %}</p>
  <button class="button secondary">{% translate "Stop these emails" %}</button>
{% else %}
  <p>{% blocktranslate with unit_label=resident.unit.label %}We no longer email you about visitors and packages for unit {{ unit_label }}.{% endblocktranslate %}</p>
  <button class="button secondary" name="subscribe">{% translate "Turn emails on" %}</button>
{% endif %}
