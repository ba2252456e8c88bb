{% extends "accounts/page.html" %}

{% block page %}<p class="console-paragraph">{{ notice }}</p>{% endblock %}
