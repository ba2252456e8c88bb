{% load i18n %}
<form method="post" action="{% url 'portal-sign-out' %}">
  {% csrf_token %}
  <button class="link">{% translate "Sign out" %}</button>
</form>
