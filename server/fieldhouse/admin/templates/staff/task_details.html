{% extends "details.html" %}

{% block subtitle %}{{ ui.status_tag("overdue" if record.is_overdue else record.status) }} {{ record.branch }}{% endblock %}

{% block content %}
{% set timezone = record.branch.timezone %}
{% if record.description %}<p class="prose">{{ record.description }}</p>{% endif %}
<div class="columns">
  {% call ui.section("To-do items") %}
    {% call(item) ui.table(["Item", "Status"], record.items, "This task has no to-do items.") %}
      <td>{{ item.text }}</td>
      <td>{{ ui.status_tag("done" if item.is_done else "to_do") }}</td>
    {% endcall %}
  {% endcall %}
  {% call ui.section("Details") %}
    {{ ui.detail_list([
      ("Assigned to", record.assignee.person),
      ("Due", record.due_at | local_datetime(timezone)),
      ("Completed", record.completed_at and record.completed_at | local_datetime(timezone)),
    ]) }}
  {% endcall %}
</div>
{% endblock %}
