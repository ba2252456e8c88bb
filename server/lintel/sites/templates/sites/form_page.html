{% extends "admin/base_site.html" %}
{% load admin_urls i18n unfold %}

{% block content %}
  <div class="console-page">
    {% block before_form %}{% endblock %}
    {% component "unfold/components/card.html" with title=title %}
      <form method="post" {% if form.is_multipart %}enctype="multipart/form-data"{% endif %} novalidate>
        {% csrf_token %}
        {% if introduction %}<p class="console-paragraph">{{ introduction }}</p>{% endif %}
        {% include "unfold/helpers/messages/error.html" with errors=form.non_field_errors %}
        {% for field in form %}{% include "unfold/helpers/field.html" %}{% endfor %}
        <div class="console-buttons">
          {% component "unfold/components/button.html" with submit=1 %}{{ submit_label }}{% endcomponent %}
          {% url opts|admin_urlname:"changelist" as list_url %}
          {% component "unfold/components/button.html" with href=list_url variant="default" %}{% translate "Cancel" %}{% endcomponent %}
        </div>
      </form>
    {% endcomponent %}
    {% block after_form %}{% endblock %}
  </div>
{% endblock %}
