{% extends "admin/base_site.html" %}
{% load i18n unfold %}

{% block content %}
  <div class="console-page">
    {% component "unfold/components/card.html" with title=title %}
      {% if credentials %}
        <p class="console-paragraph">{% translate "Copy these into the device now. They are shown only once." %}</p>
        <dl>
          {% for label, credential in credentials.items %}
            <dt class="console-row-title">{{ label }}</dt>
            <dd class="console-secret">{{ credential }}</dd>
          {% endfor %}
        </dl>
        {% component "unfold/components/button.html" with href=device_url %}{% translate "Done" %}{% endcomponent %}
      {% else %}
        <p class="console-paragraph">{{ introduction }}</p>
        <p class="console-paragraph">{% translate "Any earlier credentials stop working when you create new ones." %}</p>
        <form method="post" class="console-buttons">
          {% csrf_token %}
          {% component "unfold/components/button.html" with submit=1 %}{% translate "Create credentials" %}{% endcomponent %}
          {% component "unfold/components/button.html" with href=device_url variant="default" %}{% translate "Cancel" %}{% endcomponent %}
        </form>
      {% endif %}
    {% endcomponent %}
  </div>
{% endblock %}
