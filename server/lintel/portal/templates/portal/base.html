{% load i18n static %}{% get_current_language as language_code %}<!doctype html>
<html lang="{{ language_code }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <title>{% block title %}{% translate "Residents" %}{% endblock %} · {{ site.name|default:"Lintel" }}</title>
    <link rel="icon" href="{% static 'portal/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'portal/theme.css' %}">
    <link rel="stylesheet" href="{% static 'portal/layout.css' %}">
    <link rel="stylesheet" href="{% static 'portal/cards.css' %}">
    <link rel="stylesheet" href="{% static 'portal/forms.css' %}">
    <script type="module" src="{% static 'portal/portal.js' %}"></script>
  </head>
  <body class="{% block body_class %}{% endblock %}">
    {% block header %}
      <header>
        {% block header_icon %}<img src="{% static 'portal/logo.svg' %}" alt="" width="44" height="44">{% endblock %}
        <div>
          <strong>{{ site.name }}</strong>
          <p>{% block subtitle %}{% include "portal/includes/unit_label.html" %}{% endblock %}</p>
        </div>
      </header>
    {% endblock %}
    <main>
      {% for message in messages %}<p class="notice {{ message.level_tag }}" role="status">{{ message }}</p>{% endfor %}
      {% block content %}{% endblock %}
    </main>
    <footer>
      {% block footer %}{% endblock %}
      {% block language_form %}
        <form method="post" action="{% url 'portal-language' %}">
          {% csrf_token %}
          <input type="hidden" name="next" value="{{ request.path }}">
          {% get_available_languages as languages %}
          {% for code, name in languages %}
            {% if code != language_code %}
              <button class="link" name="language" value="{{ code }}" lang="{{ code }}">{{ code|language_name_local|capfirst }}</button>
            {% endif %}
          {% endfor %}
        </form>
      {% endblock %}
    </footer>
  </body>
</html>
