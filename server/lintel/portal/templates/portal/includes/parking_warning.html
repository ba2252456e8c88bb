{% load i18n %}
<section class="notice warning stack" role="alert">
  {% if parking_issue == "no_space" %}
    <strong>{% translate "No free space" %}</strong>
    <p>{% translate "All visitor spaces are booked for those hours. Change the time, or invite your visitor without parking." %}</p>
  {% elif parking_issue == "unconfirmed" %}
    <strong>{% translate "Could not confirm parking" %}</strong>
    <p>{% translate "Nothing was saved. Try again, or invite your visitor without parking." %}</p>
  {% else %}
    <strong>{% translate "Times do not fit" %}</strong>
    <p>{% translate "That visit would already be over. Choose a later time." %}</p>
  {% endif %}
  {% if parking_issue != "time_mismatch" %}
    <button class="button" name="accepted_parking_issue" value="{{ parking_issue }}">{% translate "Save without parking" %}</button>
  {% endif %}
</section>
