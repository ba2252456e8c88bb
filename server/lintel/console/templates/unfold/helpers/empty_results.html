{% load admin_urls i18n unfold %}
{% component "unfold/components/card.html" %}
  <div class="console-stack console-empty">
    <span class="console-row-icon" aria-hidden="true"><span class="material-symbols-outlined">inbox</span></span>
    {% if cl.query or cl.has_active_filters or cl.page_num > 1 %}
      <h2 class="console-heading">{% translate "Nothing found" %}</h2>
      {% component "unfold/components/button.html" with href="?" variant="default" %}{% translate "Show everything" %}{% endcomponent %}
    {% else %}
      <h2 class="console-heading">{% translate "Nothing here yet" %}</h2>
      {% if has_add_permission %}
        {% url cl.opts|admin_urlname:"add" as add_url %}
        {% component "unfold/components/button.html" with href=add_url model_name=cl.opts.verbose_name %}
          {% blocktranslate with name=model_name %}Add {{ name }}{% endblocktranslate %}
        {% endcomponent %}
      {% else %}
        <p>{% translate "This log fills as the desk uses the app." %}</p>
      {% endif %}
    {% endif %}
  </div>
{% endcomponent %}
