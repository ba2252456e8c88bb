{# Unfold's breadcrumb without its first part, the Django app, which the sidebar never shows. #}
{% for part in parts %}
  {% if not forloop.first or forloop.last %}
    <a {% if part.link %}href="{{ part.link }}"{% endif %} class="align-middle inline-block leading-5 min-w-0 truncate tracking-tight">{{ part.title|capfirst }}</a>
    {% if not forloop.last %}
      <span class="material-symbols-outlined inline-block align-middle leading-5 mx-2 text-base-400" aria-hidden="true">chevron_right</span>
    {% endif %}
  {% endif %}
{% endfor %}
