{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ site_name|default:"Lintel" }}</title>
    {# Some mail clients drop style elements, so the light theme is inline. #}
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #14111c !important; }
        .content { background: #1e1a29 !important; color: #f3f4f6 !important; }
        .footer, .footer a { color: #a09bb0 !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 16px; background: #f7f4fe;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; font: 16px/1.5 Raleway, 'Segoe UI', Helvetica, Arial, sans-serif; font-variant-numeric: lining-nums; overflow-wrap: break-word;">
      <tr>
        <td style="padding: 18px 24px; border-radius: 14px 14px 0 0; background-color: #7248b3; background-image: linear-gradient(135deg, #8560c8, #7248b3); color: #ffffff; font-size: 17px; font-weight: 700;">{{ site_name|default:"Lintel" }}</td>
      </tr>
      <tr>
        <td class="content" style="padding: 24px; border-radius: 0 0 14px 14px; background: #ffffff; color: #111827;">
          <h1 style="margin: 0 0 8px; font-size: 20px; line-height: 1.3;">{% block subject %}{% endblock %}</h1>
          <p style="margin: 0;">{% filter linebreaksbr %}{% block message %}{% endblock %}{% endfilter %}</p>
          {% if action_url %}
            <a href="{{ action_url }}" style="display: block; margin-top: 24px; padding: 12px; border-radius: 12px; background: #7248b3; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none;">{% block action_label %}{% endblock %}</a>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td class="footer" style="padding: 16px; color: #636a78; font-size: 14px; text-align: center;">
          Lintel{% if unsubscribe_url %} · <a href="{{ unsubscribe_url }}" style="color: #636a78;">{% translate "Stop these emails" %}</a>{% endif %}
        </td>
      </tr>
    </table>
  </body>
</html>
