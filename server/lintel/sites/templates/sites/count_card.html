{% load unfold %}
{% component "unfold/components/card.html" with href=url %}
  <p class="console-count">{{ count }}</p>
  <p>{{ label }}</p>
{% endcomponent %}
