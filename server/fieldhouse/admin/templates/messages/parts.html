{% import "ui.html" as ui %}
{% import "timetable/parts.html" as timetable %}

{% macro status_tag(message) -%}
{{ ui.tag("Sent", "success") if not message.is_pending else ui.tag("Scheduled") if message.sent_at > get_current_time() else ui.tag("Sending", "warning") }}
{%- endmacro %}

{% macro audience(message) %}{{ message.audience_kind | label }}: {{ message.audience_name or message.subject }}{% endmacro %}

{# `reach` is a Reach or a stored message. #}
{% macro totals(message, reach) %}
{{ timetable.totals([
  ("{:,}".format(reach.reached_count), "In the app or by email"),
  ("{:,}".format(reach.unreached_person_ids | length), "No login or email"),
  message.audience_kind == "branch" and ("{:,}".format(reach.unsubscribed_count), "Unsubscribed, no login"),
] | select) }}
{% endmacro %}

{% macro text(message) %}
{% call ui.section("In English" if message.spanish_body or message.spanish_subject else "What members read") %}
  <p class="prose"><strong>{{ message.subject }}</strong>{{ "\n" ~ message.body }}</p>
{% endcall %}
{% if message.spanish_body or message.spanish_subject %}
  {% call ui.section("In Spanish") %}
    <p class="prose" lang="es"><strong>{{ message.spanish_subject or message.subject }}</strong>{{ "\n" ~ (message.spanish_body or message.body) }}</p>
  {% endcall %}
{% endif %}
{% endmacro %}
