{% extends "simulators/base.html" %}

{% block content %}
  {% for intercom in intercoms %}
    <section data-url="/intercoms/{{ intercom.id }}" aria-label="{{ intercom.name }}">
      <h2>{{ intercom.name }}</h2>
      <p><output>{{ intercom.state }}</output></p>
      <button name="ring">Ring</button>
      <button name="cancel">Hang up</button>
    </section>
  {% empty %}
    <p>The database has no simulated intercom.</p>
  {% endfor %}

  <script>
    const POLL_INTERVAL_MS = 500;

    async function renderStatus(section) {
      const status = await (await fetch(section.dataset.url)).json();
      const endReason = status.endReason ? ` (last call: ${status.endReason})` : '';
      section.querySelector('output').textContent =
        `${status.state}${endReason}. Received ${status.receivedAudioFrameCount} audio frames ` +
        `and ${status.receivedVideoFrameCount} video frames.`;
    }

    for (const section of document.querySelectorAll('section')) {
      setInterval(() => renderStatus(section), POLL_INTERVAL_MS);
      for (const button of section.querySelectorAll('button')) {
        button.onclick = () => fetch(`${section.dataset.url}/${button.name}`, {method: 'POST'});
      }
    }
  </script>
{% endblock %}
