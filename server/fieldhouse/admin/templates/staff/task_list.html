{% extends "list.html" %}

{% block subtitle %}Work for staff and volunteers, who tick it off in the app.{% endblock %}
{% block empty_text %}There are no open tasks.{% endblock %}

{% block table %}
{% call(task) ui.table(["Task", "Assigned to", "Due", "To-do items", "Status"], records) %}
  <td>{{ ui.record_link("tasks", task) }}</td>
  <td>{{ task.assignee.person }}<small>{{ task.branch }}</small></td>
  <td class="nowrap">{{ task.due_at | local_datetime(task.branch.timezone) }}</td>
  <td>{{ ui.occupancy(task.items | selectattr("is_done") | list | length, task.items | length) if task.items else "—" }}</td>
  <td>{{ ui.status_tag("overdue" if task.is_overdue else task.status) }}</td>
{% endcall %}
{% endblock %}
