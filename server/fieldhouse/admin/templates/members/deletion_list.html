{% extends "list.html" %}

{% block subtitle %}Members who have asked for their data to be deleted.{% endblock %}
{% block empty_text %}When a member asks in the app for their data to be deleted, the request appears here.{% endblock %}

{% block table %}
{% call(deletion_request) ui.table(["Member", "Branch", "Requested", "Status"], records) %}
  <td>{{ ui.record_link("deletion-requests", deletion_request, deletion_request.user.person) }}</td>
  <td>{{ deletion_request.branch }}</td>
  <td>{{ deletion_request.requested_at | local_date(deletion_request.branch.timezone) }}</td>
  <td>{{ ui.status_tag("completed" if deletion_request.completed_at else "pending") }}</td>
{% endcall %}
{% endblock %}
