{% extends "list.html" %}

{% block subtitle %}Who changed or exported what in the back office.{% endblock %}
{% block search_hint %}Action or record{% endblock %}
{% block empty_text %}Every change made in the back office will be listed here.{% endblock %}

{% block table %}
{% call(entry) ui.table(["When", "Admin", "Action", "Record", "Branch"], records) %}
  <td class="nowrap">{{ entry.created_at | local_datetime(entry.branch.timezone if entry.branch else context.default_timezone) }}</td>
  <td>{{ entry.account }}</td>
  <td>{{ entry.action }}<small>{{ entry.details }}</small></td>
  <td>
    {% if entry.record_id %}
    <a class="record-link" href="{{ build_record_url(entry.view_slug, entry.record_id) }}">{{ entry.record_label }}</a>
    {% else %}
    {{ entry.record_label or "—" }}
    {% endif %}
  </td>
  <td>{{ entry.branch or "—" }}</td>
{% endcall %}
{% endblock %}
