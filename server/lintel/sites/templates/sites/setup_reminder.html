{% load i18n %}
{% if user.is_site_administrator and not user.site.configured and not is_popup %}
  <p class="console-paragraph">
    {% translate "Setup is not finished yet." %}
    <a class="console-link" href="{% url 'admin:index' %}">{% translate "Back to the checklist" %}</a>
  </p>
{% endif %}
