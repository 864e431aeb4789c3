{% extends "list.html" %}
{% import "timetable/parts.html" as parts with context %}

{% block subtitle %}The app lists a group as one card, and members order its weeks or times together.{% endblock %}
{% block search_hint %}Title{% endblock %}
{% block empty_text %}Add each week of a camp or each time of a lesson as a program, then group them here.{% endblock %}

{% block table %}
{% call(group) ui.table(["Group", "Branch", "First date", "Programs"], records, numeric=["Programs"]) %}
  {% set group_programs = programs | selectattr("group_id", "eq", group.id) | list %}
  <td>{{ ui.record_link("program-groups", group) }}</td>
  <td>{{ group.branch }}</td>
  <td>{% if group_programs %}{{ group_programs[0].starts_at | local_date(group.branch.timezone) }}{% endif %}</td>
  <td class="numeric">{{ group_programs | length }}</td>
{% endcall %}
{% endblock %}
