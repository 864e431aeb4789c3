{% extends "list.html" %}

{% block subtitle %}Whose phone downloaded a session's health details and contacts.{% endblock %}
{% block actions %}{{ ui.button_link("Views in the back office", "/admin/audit-log/list?search=view+safety+sheet") }}{% endblock %}
{% block search_hint %}Name or session{% endblock %}
{% block empty_text %}Every download of a session's safety sheets will be listed here.{% endblock %}

{% block table %}
{% call(download) ui.table(["When", "Downloaded by", "Session", "Branch"], records) %}
  {% set offering = download.occurrence.offering %}
  <td class="nowrap">{{ download.downloaded_at | local_datetime(offering.branch.timezone) }}</td>
  <td>{{ download.user.person }}</td>
  <td>
    {{ ui.record_link("sessions", download.occurrence, offering.title) }}
    <small>{{ download.occurrence.starts_at | local_datetime(offering.branch.timezone) }}</small>
  </td>
  <td>{{ offering.branch }}</td>
{% endcall %}
{% endblock %}
