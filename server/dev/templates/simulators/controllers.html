{% extends "simulators/base.html" %}

{% block content %}
  {% for access_point, state in controllers %}
    <section aria-label="{{ access_point.name }}">
      <h2>{{ access_point.name }}</h2>
      <p>{{ access_point.site.name }} · {{ state.open_count }} open command{{ state.open_count|pluralize }} received</p>
      <div>
        <form action="/controllers/{{ access_point.id }}/mode">
          {% for mode, label in modes.items %}
            <button name="mode" value="{{ mode }}" aria-pressed="{% if mode == state.mode %}true{% else %}false{% endif %}">{{ label }}</button>
          {% endfor %}
        </form>
      </div>
      <div>
        <form action="/controllers/{{ access_point.id }}/events">
          {% for kind, label in events.items %}
            <button name="kind" value="{{ kind }}">{{ label }}</button>
          {% endfor %}
        </form>
      </div>
      <output></output>
    </section>
  {% empty %}
    <p>No door uses this simulator. Run <code>seed_demo_site</code> to create some.</p>
  {% endfor %}

  <script>
    document.addEventListener('submit', async event => {
      event.preventDefault();
      const {target: form, submitter: button} = event;
      const response = await fetch(form.action, {
        method: 'POST',
        body: JSON.stringify({[button.name]: button.value}),
      });
      const result = response.ok ? 'sent' : `failed with HTTP ${response.status}`;
      form.closest('section').querySelector('output').value = `${button.textContent}: ${result}`;
      if (response.ok && button.name === 'mode') {
        location.reload();
      }
    });
  </script>
{% endblock %}
