{# Mail clients need table layout and inline styles. #}
{% set heading_font = "Montserrat, 'Helvetica Neue', Arial, sans-serif" %}
{% set body_font = "Roboto, 'Helvetica Neue', Arial, sans-serif" %}
<!doctype html>
<html lang="{{ get_language() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ message.subject }}</title>
</head>
<body style="margin: 0; padding: 20px 12px; background: #F0F1F2;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 560px; overflow-wrap: anywhere;">
    <tr>
      <td style="padding: 20px 24px; background: #111315; border-bottom: 4px solid #FF6A2B; border-radius: 6px 6px 0 0;">
        <img src="{{ public_url }}/static/logo.png" alt="" width="28" height="28" style="margin-right: 8px; vertical-align: middle;">
        <span style="font: 700 18px {{ heading_font }}; letter-spacing: 1px; color: #FFFFFF; vertical-align: middle;">FIELDHOUSE</span>
      </td>
    </tr>
    <tr>
      <td style="padding: 28px 24px 12px; background: #FFFFFF; border-radius: 0 0 6px 6px; font: 16px/24px {{ body_font }}; color: #111315;">
        <h1 style="margin: 0 0 16px; font: 700 20px/28px {{ heading_font }};">{{ message.subject }}</h1>
        {% for paragraph in message.body.split("\n\n") %}
        <p style="margin: 0 0 16px;">{{ paragraph.splitlines() | join("<br>" | safe) }}</p>
        {% endfor %}
        {% if message.action_url %}
        <p style="margin: 24px 0;">
          <a href="{{ message.action_url }}" style="display: inline-block; padding: 14px 28px; background: #111315; border-radius: 4px; font-weight: 700; color: #FFFFFF; text-decoration: none;">{{ message.action_label }}</a>
        </p>
        <p style="margin: 0 0 16px; font-size: 13px; line-height: 20px; color: #5F666D;">
          {{ _("If the button doesn't work, open this link:") }}<br>
          <a href="{{ message.action_url }}" style="color: #B93C0B; word-break: break-all;">{{ message.action_url }}</a>
        </p>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td align="center" style="padding: 16px 24px; font: 13px/20px {{ body_font }}; color: #5F666D;">
        {{ _("Questions? Ask at your branch's front desk.") }}
        {% if message.unsubscribe_url %}
        <br><a href="{{ message.unsubscribe_url }}" style="color: #5F666D;">{{ _("Unsubscribe from branch news") }}</a>
        {% endif %}
      </td>
    </tr>
  </table>
</body>
</html>
