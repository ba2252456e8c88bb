{% extends "simulators/base.html" %}
{% block content %}
  <h2>Mail</h2>
  <p>Nothing here leaves this computer. Any recipient below who is a resident can sign in to the <a href="{{ portal_url }}">residents' portal</a>.</p>
  <form>
    <label>Recipient <input type="email" name="to" value="{{ recipient }}" size="32"></label>
    <button>Refresh</button>
  </form>
  {% for message in inbox_messages %}
    <section style="overflow-wrap: anywhere">
      <h3>{{ message.subject }}</h3>
      <p>To <a href="?to={{ message.recipient|urlencode }}">{{ message.recipient }}</a> · {{ message.date }}</p>
      <p>{{ message.text.strip|urlize|linebreaksbr }}</p>
      {% if message.html %}
        <details>
          <summary>HTML part</summary>
          <iframe title="HTML part" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="<base target='_blank'>{{ message.html }}" style="width: 100%; height: 26rem; border: 0"></iframe>
        </details>
      {% endif %}
    </section>
  {% empty %}
    <p>No mail yet. Register a package, or ask the portal for a sign-in link.</p>
  {% endfor %}
{% endblock %}
