{% extends "list.html" %}

{% block subtitle %}Reported in the app by staff and volunteers.{% endblock %}
{% block empty_text %}There are no open incidents.{% endblock %}

{% block table %}
{% call(incident) ui.table(["Incident", "When", "Reported by", "Status"], records) %}
  <td>{{ ui.record_link("incidents", incident) }}<small>{{ incident.description | truncate(80) }}</small></td>
  <td class="nowrap">{{ incident.occurred_at | local_datetime(incident.branch.timezone) }}</td>
  <td>{{ incident.reporter.person }}<small>{{ incident.branch }}</small></td>
  <td>{{ ui.status_tag(incident.status) }}</td>
{% endcall %}
{% endblock %}
