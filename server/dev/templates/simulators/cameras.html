{% extends "simulators/base.html" %}

{% block content %}
  <p>A frozen camera still answers, but its picture stops. Lintel marks it offline within a minute.</p>
  {% for camera, current_mode in rows %}
    <section id="{{ camera.id }}">
      <h2>{{ camera.name }}</h2>
      <p>{{ camera.site.name }} · Lintel shows it as {{ camera.online|yesno:"online,offline" }}</p>
      {% if current_mode != "offline" %}
        <p><img src="/cameras/{{ camera.id }}/still.jpg" alt="Picture from {{ camera.name }}" width="320" height="180" loading="lazy"></p>
      {% endif %}
      <form method="post" action="/cameras/{{ camera.id }}">
        {% for mode in modes %}
          <button name="mode" value="{{ mode }}" aria-pressed="{% if mode == current_mode %}true{% else %}false{% endif %}">{{ mode|capfirst }}</button>
        {% endfor %}
      </form>
    </section>
  {% empty %}
    <p>There are no simulated cameras.</p>
  {% endfor %}
{% endblock %}
