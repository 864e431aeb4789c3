{% extends "auth/layout.html" %}

{% block title -%}
{{ _("This link no longer works") if error else _("Branch news by email") if is_subscribed else _("You're unsubscribed") }}
{%- endblock %}

{% block content %}
{% if error %}
<p>{{ _("Use the unsubscribe link in our latest email.") }}</p>
{% else %}
<p>
  {{ _("Stop the emails that go to every member of the branch?") if is_subscribed else _("This address no longer gets branch news.") }}
  {{ _("You'll still get emails about your own bookings, payments and account.") }}
</p>
<form method="post">
  {% if is_subscribed %}
  <button class="button" type="submit">{{ _("Unsubscribe from branch news") }}</button>
  {% else %}
  <input type="hidden" name="is_subscribed" value="true">
  <button class="button" type="submit">{{ _("Subscribe again") }}</button>
  {% endif %}
</form>
{% endif %}
{% endblock %}
