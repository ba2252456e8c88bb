{% extends "admin/base_site.html" %}
{% load i18n unfold %}

{% block content %}
  <div class="console-page">
    <div>
      <h2 class="console-heading">{% blocktranslate with name=site.name %}Set up {{ name }}{% endblocktranslate %}</h2>
      <p class="console-note">{% translate "Your staff can use the app once you finish. Skip what your building does not have; you can change everything later." %}</p>
    </div>

    {% component "unfold/components/card.html" %}
      {% for step, count in steps %}
        <div class="console-row">
          <span class="console-row-icon {% if count %}is-complete{% endif %}" aria-hidden="true">
            <span class="material-symbols-outlined">{% if count %}check{% else %}{{ step.icon }}{% endif %}</span>
          </span>
          <div class="console-row-text">
            <h3 class="console-row-title">{{ step.title }}</h3>
            <p>{% if count %}{% blocktranslate %}Added: {{ count }}{% endblocktranslate %}{% else %}{{ step.description }}{% endif %}</p>
          </div>
          {% for url_name, label in step.links.items %}
            {% url url_name as url %}
            {% component "unfold/components/button.html" with href=url variant="default" %}{{ label }}{% endcomponent %}
          {% endfor %}
        </div>
      {% endfor %}

      <div class="console-row">
        <span class="console-row-icon" aria-hidden="true"><span class="material-symbols-outlined">shield</span></span>
        <div class="console-row-text">
          <h3 class="console-row-title">{% translate "Privacy" %}</h3>
          <p>
            {% blocktranslate trimmed count days=site.retention_days %}
              Visitors' names, documents, plates and photos are erased after {{ days }} day.
            {% plural %}
              Visitors' names, documents, plates and photos are erased after {{ days }} days.
            {% endblocktranslate %}
          </p>
        </div>
        {% url "admin:sites_site_change" site.id as url %}
        {% component "unfold/components/button.html" with href=url variant="default" %}{% translate "Change the period" %}{% endcomponent %}
      </div>
    {% endcomponent %}

    <form method="post" action="{% url 'admin:finish_setup' %}">
      {% csrf_token %}
      {% component "unfold/components/button.html" with submit=1 size="lg" %}{% translate "Finish setup" %}{% endcomponent %}
    </form>
  </div>
{% endblock %}
