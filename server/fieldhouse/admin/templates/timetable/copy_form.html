{% extends "preview_form.html" %}
{% import "timetable/parts.html" as parts %}

{% macro describe_conflict(conflict) -%}
{% if conflict.kind == "holiday" %}{{ conflict.cause }}
{%- elif conflict.kind == "closure" %}Closed{{ " (" ~ conflict.cause ~ ")" if conflict.cause else "" }}
{%- elif conflict.kind == "past" %}Has already passed
{%- elif conflict.kind == "duplicate" %}Already on the calendar
{%- else %}The room is taken by {{ conflict.cause }}
{%- endif %}
{%- endmacro %}

{% block preview %}
{% set timezone = page.branch.timezone %}
{% set conflicts = plan | sum(attribute="conflicts", start=[]) %}
{% set conflict_count = conflicts | rejectattr("kind", "eq", "holiday") | list | length %}
{{ parts.totals([
  (plan | selectattr("occurrences") | list | length, "Copies"),
  (plan | map(attribute="occurrences") | map("length") | sum, "Sessions"),
  (conflict_count, "Conflicts"),
  (conflicts | length - conflict_count, "Skipped for holidays"),
]) }}
{% if conflict_count %}
  {{ ui.notice("A date with a conflict is left out of its copy. To keep it, clear the conflict and update the preview.", "warning") }}
{% endif %}
<input type="hidden" name="listed_keys" value="{% for copy in plan if copy.occurrences %}{{ copy.key }} {% endfor %}">
<div class="field">
{% if plan | length > 1 %}{{ parts.selection_buttons("selected_keys") }}{% endif %}
{% set rows = plan | selectattr("conflicts") | list + plan | rejectattr("conflicts") | list %}
{% call(copy) ui.table(["Copy", "New dates", "Left out"], rows) %}
  {% set key, occurrences = copy.key, copy.occurrences | list %}
  <td>
    {% call parts.row_checkbox("selected_keys", key, occurrences and key not in deselected_keys, is_disabled=not occurrences) %}
      <strong>{{ copy.request.title }}</strong><small>{{ copy.kind | label }}</small>
    {% endcall %}
  </td>
  <td class="nowrap">
    {% if occurrences %}
      {{ occurrences[0].starts_at | local_date(timezone) }}{% if occurrences[1:] %} – {{ occurrences[-1].starts_at | local_date(timezone) }}{% endif %}
      <small>{{ [get_local_date(occurrences[0].starts_at, timezone).isoweekday()] | weekdays }} {{ occurrences[0].starts_at | local_time(timezone) }} · {{ occurrences | length }} {{ "sessions" if occurrences[1:] else "session" }}</small>
    {% else %}
      {{ ui.tag("No free date", "danger") }}
    {% endif %}
  </td>
  <td>
    {% for conflict in copy.conflicts %}
      <small class="{{ '' if conflict.kind == 'holiday' else 'conflict' }}">{{ conflict.occurrence.starts_at | local_datetime(timezone) }}: {{ describe_conflict(conflict) }}</small>
    {% else %}
      —
    {% endfor %}
  </td>
{% endcall %}
</div>
{% endblock %}
