{% extends "list.html" %}
{% from "member_import/status.html" import status_tag %}

{% block subtitle %}Add or update households and people from a spreadsheet.{% endblock %}
{% block empty_text %}Upload your member list. You'll see a preview before anything changes.{% endblock %}

{% block table %}
{% call(member_import) ui.table(["File", "Uploaded", "People", "Status"], records) %}
  <td>{{ ui.record_link("member-import", member_import) }}</td>
  <td class="nowrap">{{ member_import.created_at | local_datetime(context.default_timezone) }}</td>
  <td>{{ member_import.describe_outcomes() or "—" }}</td>
  <td>{{ status_tag(member_import) }}</td>
{% endcall %}
{% endblock %}
